/** @jest-environment <rootDir>/test/setup/TimeZoneEnvironment.js */
import { createDateFormatter } from './createDateFormatter';

const SETTINGS = { languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1 };

it('follows a 12-hour setting in a 24-hour locale', () => {
  const { formatTime } = createDateFormatter({ ...SETTINGS, uses24HourClock: false });

  expect(formatTime('2027-01-08T14:40:00.000Z')).toMatch(/^2:40\spm$/);
});

it.each([
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-02', 'Saturday'],
  ['2027-01-01', '1 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('names the day %s as %s on 2027-01-08', (date, expectedText) => {
  expect(createDateFormatter(SETTINGS).formatDay(date, '2027-01-08')).toBe(expectedText);
});

it('follows a change of time zone after its creation', () => {
  const { formatDayAndTime } = createDateFormatter(SETTINGS);
  const time = '2027-01-08T23:30:00.000Z';
  formatDayAndTime(time, '2027-06-01');

  setTimeZone('Pacific/Auckland');

  expect(formatDayAndTime(time, '2027-06-01')).toBe('9 Jan, 12:30');
});
