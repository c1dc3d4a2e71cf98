appId: app.covey
name: 'Acceptance 11: a backup restores the records after the app data is deleted'
# Android's share sheet has no built-in target that saves a file.
tags:
  - ios-only
---
- runFlow: subflows/finishOnboarding.yaml
- runFlow:
    file: subflows/addMember.yaml
    env:
      NAME: Atlas
- tapOn: More
- tapOn: Backup.*
- tapOn: Back up now
- assertVisible: Create backup
- inputText: seven plums on a windowsill
- pressKey: Enter
- inputText: seven plums on a windowsill
- tapOn: Create backup
- tapOn: Save backup
- tapOn: Save to Files
- tapOn: Save
- tapOn:
    text: Replace
    optional: true
- tapOn: Done

- launchApp:
    clearState: true
- tapOn: We already have data
- tapOn: Restore a backup.*
- tapOn: Choose a backup file
- tapOn: covey-.*
- assertVisible: Open backup
- inputText: not the passphrase
- tapOn: Open backup
- assertVisible: Cannot decrypt.*
- eraseText
- inputText: seven plums on a windowsill
- tapOn: Open backup
- tapOn: Restore backup
- tapOn: Done
- assertVisible: The Orchard
- assertVisible: Switch to Atlas
