appId: app.covey
name: 'Acceptance 2: a switch ends the previous session'
---
- runFlow: subflows/finishOnboarding.yaml
- runFlow:
    file: subflows/addMember.yaml
    env:
      NAME: Atlas
- runFlow:
    file: subflows/addMember.yaml
    env:
      NAME: Bee
- tapOn: Switch to Atlas
- tapOn: Switch to Bee
- tapOn: Front
- assertVisible: End front for Bee
- assertNotVisible: End front for Atlas
- assertVisible:
    id: timeline-session
