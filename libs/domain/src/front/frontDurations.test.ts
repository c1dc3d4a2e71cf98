import { buildTestSpan } from '@covey/test/front/buildTestSpan';
import { millisecondsInHour } from 'date-fns/constants';
import { getMedianSpanDuration, listFrontDurations } from './frontDurations';
import { getLocalDatesRange, type FrontSpan } from './frontSpans';

function listHours(spans: FrontSpan[], date: string, now = '2028-01-01T00:00') {
  return listFrontDurations(spans, getLocalDatesRange(date), new Date(now)).map(
    ({ memberId, durationMs }) => [memberId, durationMs / millisecondsInHour],
  );
}

describe('listFrontDurations', () => {
  it('sums the sessions of each member and sorts by the total', () => {
    const spans = [
      buildTestSpan('atlas', '2027-01-08T08:00', '2027-01-08T11:00'),
      buildTestSpan('bee', '2027-01-08T11:00', '2027-01-08T13:00'),
      buildTestSpan('bee', '2027-01-08T15:00', '2027-01-08T17:00'),
    ];

    expect(listHours(spans, '2027-01-08')).toEqual([
      ['bee', 4],
      ['atlas', 3],
    ]);
  });

  it('splits a session at midnight', () => {
    const spans = [buildTestSpan('atlas', '2027-01-07T22:00', '2027-01-08T03:00')];

    expect(listHours(spans, '2027-01-07')).toEqual([['atlas', 2]]);
    expect(listHours(spans, '2027-01-08')).toEqual([['atlas', 3]]);
  });

  it('ends an open session at now', () => {
    const spans = [buildTestSpan('atlas', '2027-01-08T09:00', null)];

    expect(listHours(spans, '2027-01-08', '2027-01-08T10:30')).toEqual([['atlas', 1.5]]);
  });

  it('counts overlapping sessions of one member once', () => {
    const spans = [
      buildTestSpan('atlas', '2027-01-08T09:00', '2027-01-08T10:00'),
      buildTestSpan('atlas', '2027-01-08T08:00', '2027-01-08T12:00'),
      buildTestSpan('atlas', '2027-01-08T11:00', '2027-01-08T13:00'),
    ];

    expect(listHours(spans, '2027-01-08')).toEqual([['atlas', 5]]);
  });

  it('ignores a session that ends before it starts', () => {
    const spans = [buildTestSpan('atlas', '2027-01-08T10:00', '2027-01-08T09:00')];

    expect(listHours(spans, '2027-01-08')).toEqual([]);
  });

  it.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('counts the daylight saving day %s as %i hours', (date, hourCount) => {
    setTimeZone('Europe/London');
    const spans = [buildTestSpan('atlas', '2027-01-01T00:00', null)];

    expect(listHours(spans, date)).toEqual([['atlas', hourCount]]);
  });
});

describe('getMedianSpanDuration', () => {
  it('is not skewed by one long session', () => {
    expect(getMedianSpanDuration([9000, 10, 20].map((end) => ({ start: 0, end })))).toBe(20);
  });

  it('averages the two middle durations of an even count', () => {
    expect(getMedianSpanDuration([10, 20].map((end) => ({ start: 0, end })))).toBe(15);
  });

  it('returns null without a closed session', () => {
    expect(getMedianSpanDuration([{ start: 0, end: null }])).toBeNull();
  });
});
