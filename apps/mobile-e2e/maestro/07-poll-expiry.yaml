appId: app.covey
name: 'Acceptance 7: a poll moves to Closed at its expiry, and voting is disabled'
---
- runFlow: subflows/finishOnboarding.yaml
- runFlow:
    file: subflows/addMember.yaml
    env:
      NAME: Atlas
- runFlow: subflows/fillPollForm.yaml
- scrollUntilVisible:
    element: 'Closing time: .*'
- tapOn: 'Closing time: .*'
# Both branches pick the minute after next, so the poll closes in one to two minutes.
- runFlow:
    when:
      platform: Android
    commands:
      - evalScript: ${output.closingTime = Date.now() + 120000}
      - tapOn: OK
      - tapOn:
          id: android:id/toggle_mode
      - doubleTapOn:
          id: android:id/input_hour
      - inputText: ${new Date(output.closingTime).getHours()}
      - doubleTapOn:
          id: android:id/input_minute
      - inputText: ${new Date(output.closingTime).getMinutes()}
      - tapOn: OK
- runFlow:
    when:
      platform: iOS
    commands:
      # The picker moves a time in the past to its minimum, which is now.
      - swipe:
          from:
            text: Today
          direction: DOWN
      - repeat:
          times: 2
          commands:
            - tapOn:
                text: \d+ minutes?
                point: 50%,65%
      - tapOn: Done
- assertVisible: Clear closing time
- tapOn: Save
- assertVisible: Lunch.*
- extendedWaitUntil:
    visible: No open polls
    timeout: 180000
- tapOn: Closed
- tapOn: Lunch.*
- assertVisible: Results · No votes
- assertNotVisible: Atlas
