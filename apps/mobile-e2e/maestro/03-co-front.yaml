appId: app.covey
name: 'Acceptance 3: a co-front keeps both sessions open'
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
- tapOn: Co-front
- tapOn:
    text: Bee.*
    below: Search .*
- tapOn: Add Bee to the front
- assertNotVisible: Dismiss
- tapOn: Front
- assertVisible: End front for Atlas
- assertVisible: End front for Bee
