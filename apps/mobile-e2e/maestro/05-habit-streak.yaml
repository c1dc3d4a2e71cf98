appId: app.covey
name: 'Acceptance 5: three days give a streak of 3, and unchecking today gives 2'
---
- runFlow: subflows/finishOnboarding.yaml
- tapOn: More
- tapOn: Habits.*
- tapOn: New habit
- assertVisible: Save
- inputText: Meds
- tapOn: Save
# The checkbox is the first element with the habit's name, and the row is to its right.
- tapOn: Meds
- tapOn:
    text: Meds.*
    rightOf: Meds
- runFlow:
    file: subflows/markDayDone.yaml
    env:
      DAYS_AGO: 1
- runFlow:
    file: subflows/markDayDone.yaml
    env:
      DAYS_AGO: 2
- tapOn: Back
- assertVisible: '.*Streak: 3 days.*'
- tapOn: Meds
- assertVisible: '.*Streak: 2 days.*'
