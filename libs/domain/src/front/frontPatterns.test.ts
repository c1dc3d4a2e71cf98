import { buildTestSpan } from '@covey/test/front/buildTestSpan';
import { millisecondsInHour } from 'date-fns/constants';
import { computeFrontPatterns } from './frontPatterns';
import { getLocalDatesRange, type FrontSpan } from './frontSpans';

function computePatterns(spans: FrontSpan[], firstDate: string, lastDate = firstDate) {
  return computeFrontPatterns(
    spans,
    getLocalDatesRange(firstDate, lastDate),
    new Date('2028-01-01T00:00'),
  );
}

describe('switch counts', () => {
  const listPeriodCounts = (spans: FrontSpan[], firstDate: string, lastDate: string) =>
    computePatterns(spans, firstDate, lastDate).periodSwitchCounts.map(
      ({ switchCount }) => switchCount,
    );

  it('counts sessions with the same start as one switch', () => {
    const spans = [
      buildTestSpan('atlas', '2027-01-08T09:00', '2027-01-08T10:00'),
      buildTestSpan('bee', '2027-01-08T09:00', '2027-01-08T10:00', { isCofront: true }),
    ];

    expect(computePatterns(spans, '2027-01-08').switchCount).toBe(1);
  });

  it('does not count a session that started before the range', () => {
    const spans = [buildTestSpan('atlas', '2027-01-07T23:59', '2027-01-08T10:00')];

    expect(computePatterns(spans, '2027-01-08').switchCount).toBe(0);
  });

  it('counts a switch at midnight for the day that begins', () => {
    const spans = [buildTestSpan('atlas', '2027-01-08T00:00', null)];

    expect(listPeriodCounts(spans, '2027-01-07', '2027-01-09')).toEqual([0, 1, 0]);
  });

  it('uses the local day and hour in a zone far from UTC', () => {
    setTimeZone('Pacific/Auckland');
    const spans = [buildTestSpan('atlas', '2027-01-07T12:30Z', null)];

    expect(listPeriodCounts(spans, '2027-01-07', '2027-01-08')).toEqual([0, 1]);
    expect(computePatterns(spans, '2027-01-08').hourlySwitchCounts.indexOf(1)).toBe(1);
  });

  it('keeps the last hour of a 25-hour day in that day', () => {
    setTimeZone('Europe/London');
    const spans = [buildTestSpan('atlas', '2027-10-31T23:30', null)];

    expect(listPeriodCounts(spans, '2027-10-30', '2027-11-01')).toEqual([0, 1, 0]);
  });

  it('starts the day after a skipped midnight at midnight', () => {
    setTimeZone('America/Santiago');
    const spans = [buildTestSpan('atlas', '2027-09-06T00:30', null)];

    expect(listPeriodCounts(spans, '2027-09-05', '2027-09-06')).toEqual([0, 1]);
  });

  it('averages over the days from the first recorded one to the end of the range', () => {
    const spans = [buildTestSpan('atlas', '2027-01-07T09:00', '2027-01-07T10:00')];

    expect(computePatterns(spans, '2027-01-05', '2027-01-08').switchesPerDay).toBe(0.5);
  });

  it('groups a range of months by month', () => {
    const spans = [
      buildTestSpan('atlas', '2027-01-31T23:00', '2027-02-01T00:00'),
      buildTestSpan('bee', '2027-03-01T00:00', '2027-03-02T00:00'),
      buildTestSpan('atlas', '2027-03-20T00:00', null),
    ];

    expect(listPeriodCounts(spans, '2027-01-15', '2027-04-10')).toEqual([1, 0, 2, 0]);
  });

  it('groups a range of more than three years by year', () => {
    const spans = [buildTestSpan('atlas', '2025-06-01T09:00', '2025-06-01T10:00')];

    expect(listPeriodCounts(spans, '2024-01-01', '2027-12-31')).toEqual([0, 1, 0, 0]);
  });
});

describe('time of day', () => {
  const listPartHours = (spans: FrontSpan[], firstDate: string, lastDate?: string) =>
    Object.fromEntries(
      computePatterns(spans, firstDate, lastDate).dayParts.map(({ dayPart, durations }) => [
        dayPart,
        (durations[0]?.durationMs ?? 0) / millisecondsInHour,
      ]),
    );

  it('splits a session over the parts of the day that it covers', () => {
    setTimeZone('Asia/Kathmandu');
    const spans = [buildTestSpan('atlas', '2027-01-07T22:00', '2027-01-08T07:00')];

    expect(listPartHours(spans, '2027-01-07', '2027-01-08')).toEqual({
      night: 6,
      morning: 1,
      afternoon: 0,
      evening: 2,
    });
  });

  it('shortens the night in which daylight saving starts', () => {
    setTimeZone('Europe/London');
    const spans = [buildTestSpan('atlas', '2027-03-28T00:00', '2027-03-28T13:00')];

    expect(listPartHours(spans, '2027-03-28')).toEqual({
      night: 5,
      morning: 6,
      afternoon: 1,
      evening: 0,
    });
  });

  it('attributes a short session inside a long one to its own part', () => {
    const spans = [
      buildTestSpan('atlas', '2027-01-08T07:00', '2027-01-08T20:00'),
      buildTestSpan('bee', '2027-01-08T08:00', '2027-01-08T09:00'),
    ];

    expect(computePatterns(spans, '2027-01-08').dayParts[1]).toMatchObject({
      dayPart: 'morning',
      durations: [{ memberId: 'atlas' }, { memberId: 'bee', durationMs: millisecondsInHour }],
    });
  });
});

describe('co-front pairs', () => {
  it('sums the shared time of a pair whoever arrived first', () => {
    const spans = [
      buildTestSpan('atlas', '2027-01-08T08:00', '2027-01-08T10:00'),
      buildTestSpan('bee', '2027-01-08T09:00', '2027-01-08T15:00'),
      buildTestSpan('atlas', '2027-01-08T13:00', '2027-01-08T16:00'),
    ];

    expect(computePatterns(spans, '2027-01-08').cofrontPairs).toEqual([
      { memberIds: ['atlas', 'bee'], durationMs: 3 * millisecondsInHour },
    ]);
  });

  it('forms three pairs from three co-fronters', () => {
    const spans = ['atlas', 'bee', 'cass'].map((id) =>
      buildTestSpan(id, '2027-01-08T08:00', '2027-01-08T10:00'),
    );

    expect(computePatterns(spans, '2027-01-08').cofrontPairs).toHaveLength(3);
  });

  it('forms no pair from consecutive sessions', () => {
    const spans = [
      buildTestSpan('atlas', '2027-01-08T08:00', '2027-01-08T10:00'),
      buildTestSpan('bee', '2027-01-08T10:00', '2027-01-08T12:00'),
    ];

    expect(computePatterns(spans, '2027-01-08').cofrontPairs).toEqual([]);
  });

  it('does not pair a member with themselves', () => {
    const spans = [
      buildTestSpan('atlas', '2027-01-08T08:00', '2027-01-08T10:00'),
      buildTestSpan('atlas', '2027-01-08T09:00', '2027-01-08T12:00'),
    ];

    expect(computePatterns(spans, '2027-01-08').cofrontPairs).toEqual([]);
  });
});
