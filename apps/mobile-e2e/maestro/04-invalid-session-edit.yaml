appId: app.covey
name: 'Acceptance 4: an end before the start blocks the save'
---
- runFlow: subflows/finishOnboarding.yaml
- runFlow:
    file: subflows/addMember.yaml
    env:
      NAME: Atlas
- tapOn: Switch to Atlas
- tapOn: Front
- tapOn:
    id: open-session
- tapOn: Edit session
- tapOn: 'End: .*'
- runFlow:
    when:
      platform: Android
    commands:
      - tapOn:
          id: android:id/prev
      - tapOn: '15'
      - tapOn: OK
      - tapOn: OK
- runFlow:
    when:
      platform: iOS
    commands:
      - swipe:
          from:
            text: Today
          direction: DOWN
      - tapOn: Done
- assertVisible: 'End: .*\d.*'
- tapOn: Save
- assertVisible: The end must be after the start.
