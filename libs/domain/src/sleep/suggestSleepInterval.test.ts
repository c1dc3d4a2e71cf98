import { suggestSleepInterval } from './suggestSleepInterval';

function buildLog(localStart, localEnd) {
  return { start: new Date(localStart).toISOString(), end: new Date(localEnd).toISOString() };
}

describe('suggestSleepInterval', () => {
  it.each(['UTC', 'Pacific/Auckland'])(
    'suggests 23:00 to 7:00 for the first log in %s',
    (timeZone) => {
      setTimeZone(timeZone);

      expect(suggestSleepInterval([], new Date('2027-01-08T09:00'))).toEqual(
        buildLog('2027-01-07T23:00', '2027-01-08T07:00'),
      );
    },
  );

  it('repeats the clock times of the last night and ignores a later nap', () => {
    const logs = [
      buildLog('2027-01-05T15:00', '2027-01-05T16:00'),
      buildLog('2027-01-05T01:30', '2027-01-05T09:15'),
    ];

    expect(suggestSleepInterval(logs, new Date('2027-01-08T12:00'))).toEqual(
      buildLog('2027-01-08T01:30', '2027-01-08T09:15'),
    );
  });

  it('keeps the clock times across a daylight saving change', () => {
    setTimeZone('Europe/London');
    const logs = [buildLog('2027-03-26T22:30', '2027-03-27T06:30')];

    expect(suggestSleepInterval(logs, new Date('2027-03-28T12:00'))).toEqual(
      buildLog('2027-03-27T22:30', '2027-03-28T06:30'),
    );
  });

  it('ends at the current minute before the expected end', () => {
    expect(suggestSleepInterval([], new Date('2027-01-08T05:45:30'))).toEqual(
      buildLog('2027-01-07T23:00', '2027-01-08T05:45'),
    );
  });

  it('suggests the previous night just after midnight', () => {
    expect(suggestSleepInterval([], new Date('2027-01-08T00:10'))).toEqual(
      buildLog('2027-01-06T23:00', '2027-01-07T07:00'),
    );
  });

  it('suggests a nap when the night is already logged', () => {
    const logs = [buildLog('2027-01-07T23:00', '2027-01-08T07:00')];

    expect(suggestSleepInterval(logs, new Date('2027-01-08T15:00'))).toEqual(
      buildLog('2027-01-08T14:00', '2027-01-08T15:00'),
    );
  });
});
