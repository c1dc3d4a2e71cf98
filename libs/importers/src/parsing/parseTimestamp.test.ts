import { parseTimestamp } from './parseTimestamp';

const TIME = Date.UTC(2026, 2, 1, 9, 30);

it.each([
  ['integer milliseconds', TIME, TIME],
  ['fractional milliseconds', TIME + 0.5, TIME + 0.5],
  ['milliseconds in a string', String(TIME), TIME],
  ['seconds', TIME / 1000, TIME],
  ['ISO without a fraction', '2026-03-01T09:30:00Z', TIME],
  ['ISO with one fraction digit', '2026-03-01T09:30:00.5Z', TIME + 500],
  ['ISO with microseconds', '2026-03-01T09:30:00.123500Z', TIME + 123.5],
  ['ISO with an offset', '2026-03-01T11:30:00+02:00', TIME],
  ['a Firebase time', { _seconds: TIME / 1000, _nanoseconds: 5_000_000 }, TIME + 5],
  ['a Firebase time without underscores', { seconds: TIME / 1000, nanoseconds: 0 }, TIME],
])('reads %s', (_, value, expectedTime) => {
  expect(parseTimestamp(value)).toBe(expectedTime);
});

it('reads a time without a zone as UTC', () => {
  setTimeZone('Pacific/Auckland');

  expect(parseTimestamp('2026-03-01T09:30:00')).toBe(TIME);
});

it.each([null, undefined, '', 'yesterday', '01/03/2026', '2026-02-30T00:00:00Z', 0, -1, 1e20, {}])(
  'returns null for %p',
  (value) => {
    expect(parseTimestamp(value)).toBeNull();
  },
);
