appId: app.covey
---
# Starts with the calendar on the month of the day after DAYS_AGO.
- evalScript: ${output.day = new Date(Date.now() - DAYS_AGO * 86400000).getDate()}
- runFlow:
    when:
      true: ${new Date().getDate() == DAYS_AGO}
    commands:
      - tapOn: Previous month
- scrollUntilVisible:
    element: '.* ${output.day}\b.*, not done'
- tapOn: '.* ${output.day}\b.*, not done'
- tapOn: Mark as done
- tapOn: Close
- assertNotVisible: Dismiss
