appId: app.covey
---
- launchApp:
    clearState: true
- tapOn: Get started
- assertVisible: System name
- inputText: The Orchard
- tapOn: Continue
- tapOn: Skip for now
- assertVisible: Add your first member
