import { formatDuration, formatTimeAgo } from './durationText';

it.each([
  [0, '0 min'],
  [48, '48 min'],
  [120, '2 h'],
  [134, '2 h 14 min'],
  [76 * 60, '3 d 4 h'],
])('formats %d minutes as %s', (minuteCount, expectedText) => {
  expect(formatDuration(minuteCount * 60_000)).toBe(expectedText);
});

it.each([
  ['2027-01-08T12:00:30.000Z', 'just now'],
  ['2027-01-08T08:30:00.000Z', '3 h ago'],
  ['2027-01-07T01:00:00.000Z', 'yesterday'],
  ['2027-01-06T23:00:00.000Z', '2 days ago'],
  ['2024-12-01T00:00:00.000Z', '2 years ago'],
])('formats %s as %s at noon on 2027-01-08', (timestamp, expectedText) => {
  expect(formatTimeAgo(timestamp, new Date('2027-01-08T12:00:00.000Z'))).toBe(expectedText);
});
