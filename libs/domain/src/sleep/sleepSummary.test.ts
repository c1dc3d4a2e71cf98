import { millisecondsInHour } from 'date-fns/constants';
import { summarizeSleep } from './sleepSummary';

function buildLog(localStart, localEnd) {
  return { start: new Date(localStart).toISOString(), end: new Date(localEnd).toISOString() };
}

function getHoursByDate(logs, today) {
  const loggedDays = summarizeSleep(logs, today).days.filter(({ durationMs }) => durationMs > 0);
  return Object.fromEntries(
    loggedDays.map(({ date, durationMs }) => [date, durationMs / millisecondsInHour]),
  );
}

describe('summarizeSleep', () => {
  it.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'counts a log that crosses midnight for its end date in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const logs = [buildLog('2027-01-06T23:00', '2027-01-07T07:00')];

      expect(getHoursByDate(logs, '2027-01-08')).toEqual({ '2027-01-07': 8 });
    },
  );

  it('counts a log that ends at midnight for the new date', () => {
    const logs = [buildLog('2027-01-07T20:00', '2027-01-08T00:00')];

    expect(getHoursByDate(logs, '2027-01-08')).toEqual({ '2027-01-08': 4 });
  });

  it('counts one hour less when daylight saving starts', () => {
    setTimeZone('Europe/London');
    const logs = [buildLog('2027-03-27T23:00', '2027-03-28T07:00')];

    expect(getHoursByDate(logs, '2027-03-29')).toEqual({ '2027-03-28': 7 });
  });

  it('counts one hour more when daylight saving ends', () => {
    setTimeZone('Europe/London');
    const logs = [buildLog('2026-10-24T23:00', '2026-10-25T07:00')];

    expect(getHoursByDate(logs, '2026-10-26')).toEqual({ '2026-10-25': 9 });
  });

  it('sums the logs of one end date', () => {
    const logs = [
      buildLog('2027-01-08T13:00', '2027-01-08T14:00'),
      buildLog('2027-01-08T01:00', '2027-01-08T07:00'),
    ];

    expect(getHoursByDate(logs, '2027-01-08')).toEqual({ '2027-01-08': 7 });
  });

  it('counts time that two logs cover once', () => {
    const logs = [
      buildLog('2027-01-07T23:00', '2027-01-08T07:00'),
      buildLog('2027-01-08T00:00', '2027-01-08T08:00'),
    ];

    expect(getHoursByDate(logs, '2027-01-08')).toEqual({ '2027-01-08': 9 });
  });

  it('covers today and the 13 days before it', () => {
    const logs = [
      buildLog('2026-12-25T01:00', '2026-12-25T05:00'),
      buildLog('2026-12-26T01:00', '2026-12-26T07:00'),
    ];

    expect(getHoursByDate(logs, '2027-01-08')).toEqual({ '2026-12-26': 6 });
  });

  it('ignores a merged log that ends before its start', () => {
    const logs = [
      buildLog('2027-01-08T09:00', '2027-01-08T07:00'),
      buildLog('2027-01-08T01:00', '2027-01-08T06:00'),
    ];

    expect(getHoursByDate(logs, '2027-01-08')).toEqual({ '2027-01-08': 5 });
  });

  it('averages only the days that have a log', () => {
    const logs = [
      buildLog('2027-01-02T01:00', '2027-01-02T07:00'),
      buildLog('2027-01-08T00:00', '2027-01-08T08:00'),
    ];

    expect(summarizeSleep(logs, '2027-01-08').averageMs).toBe(7 * millisecondsInHour);
  });

  it('has no average without logs', () => {
    expect(summarizeSleep([], '2027-01-08').averageMs).toBeNull();
  });
});
