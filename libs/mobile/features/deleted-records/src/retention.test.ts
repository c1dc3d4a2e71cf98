import { formatDaysLeft, getDeletionDate } from './retention';

it('derives the deletion date from purgeAt', () => {
  expect(getDeletionDate({ purgeAt: Date.parse('2027-02-07T12:00:00.000Z') })).toBe('2027-01-08');
});

it.each([
  ['2027-01-08', '30 days left'],
  ['2027-02-06', '1 day left'],
  ['2027-02-07', 'Last day'],
])('on %s, describes a deletion of 2027-01-08 as "%s"', (today, expected) => {
  expect(formatDaysLeft('2027-01-08', today)).toBe(expected);
});
