appId: app.covey
---
- tapOn: Members
- tapOn: New member
- assertVisible: Save
- inputText: ${NAME}
- tapOn: Save
- assertVisible:
    id: member-card
- tapOn: Home
