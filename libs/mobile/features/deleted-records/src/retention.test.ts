import { formatDaysLeft } from './retention';

it.each([
  ['2027-02-07T12:00:30.000Z', '30 days left'],
  ['2027-02-07T11:00:00.000Z', '30 days left'],
  ['2027-01-09T12:00:00.000Z', '1 day left'],
  ['2027-01-09T11:59:00.000Z', 'Last day'],
])('formats purgeAt %s as "%s"', (purgeAt, expected) => {
  expect(formatDaysLeft(Date.parse(purgeAt), new Date('2027-01-08T12:00:00.000Z'))).toBe(expected);
});
