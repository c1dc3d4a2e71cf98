appId: app.covey
name: 'Acceptance 6: an anonymous poll shows only counts, and a second vote replaces the first'
---
- runFlow: subflows/finishOnboarding.yaml
- runFlow:
    file: subflows/addMember.yaml
    env:
      NAME: Atlas
- runFlow: subflows/fillPollForm.yaml
- tapOn: Anonymous.*
- tapOn: Save
- tapOn: Lunch.*
- tapOn: Atlas
- tapOn: Soup
- tapOn: Vote as Atlas
- assertVisible: .*1 vote · 100%
- assertNotVisible: .*Atlas.*
- tapOn: Add or change a vote
- tapOn: Atlas
- tapOn: Rice
- tapOn: Vote as Atlas
- assertVisible:
    text: .*1 vote · 100%
    below: .*0 votes · 0%
