import { addLocalDays, getLocalDate } from './localDate';

it('gives the local date in a time zone far from UTC', () => {
  setTimeZone('Pacific/Auckland');

  expect(getLocalDate('2027-01-08T12:00:00.000Z')).toBe('2027-01-09');
});

it('adds a calendar day across the end of daylight saving time', () => {
  setTimeZone('America/New_York');

  expect(addLocalDays('2026-11-01', 1)).toBe('2026-11-02');
});
