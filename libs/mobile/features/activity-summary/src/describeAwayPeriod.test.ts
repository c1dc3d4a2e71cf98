import { createDateFormatter } from '@covey/mobile/core';
import { describeAwayPeriod } from './describeAwayPeriod';

const formatter = createDateFormatter({
  languageTag: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 1,
});

it.each([
  ['2027-01-08T10:10', '2027-01-08T13:52', 'Today, 10:10 to 13:52 · 3 h 42 min'],
  ['2027-01-07T22:40', null, 'Yesterday, 22:40 to now · 16 h'],
  ['2026-01-08T10:00', '2027-01-08T10:00', '8 Jan 2026 to 8 Jan 2027 · 365 days'],
])('describes the period from %s to %s as "%s"', (start, end, expectedText) => {
  const period = {
    start: Date.parse(start),
    end: end === null ? null : Date.parse(end),
    hasFrontedBefore: true,
  };

  const text = describeAwayPeriod(period, new Date('2027-01-08T14:40'), formatter);

  expect(text.replace(/\s/g, ' ')).toBe(expectedText);
});
