import { buildTestSpan } from '@covey/test/front/buildTestSpan';
import {
  assignFrontLanes,
  getRangeFraction,
  listHourTicks,
  listLaneSegments,
} from './frontBarLayout';
import { getLocalDatesRange, type FrontSpan, type TimeRange } from './frontSpans';

describe('assignFrontLanes', () => {
  const listLaneMembers = (spans: FrontSpan[]) =>
    assignFrontLanes(spans, getLocalDatesRange('2027-01-08'), new Date('2027-01-08T14:00')).map(
      (lane) => lane.map(({ memberId }) => memberId),
    );

  it('puts consecutive main sessions in the first lane and a co-front in the second', () => {
    const spans = [
      buildTestSpan('cass', '2027-01-08T08:00', '2027-01-08T09:00', { isCofront: true }),
      buildTestSpan('atlas', '2027-01-08T08:00', '2027-01-08T10:00'),
      buildTestSpan('bee', '2027-01-08T10:00', null),
    ];

    expect(listLaneMembers(spans)).toEqual([['atlas', 'bee'], ['cass']]);
  });

  it('continues a co-front in the first lane after the main session ends', () => {
    const spans = [
      { memberId: 'atlas', start: 0, end: 20, isCofront: false },
      { memberId: 'bee', start: 10, end: 50, isCofront: true },
    ];

    expect(assignFrontLanes(spans, { start: 0, end: 100 }, new Date(100))).toMatchObject([
      [{ memberId: 'atlas' }, { memberId: 'bee', start: 20, end: 50 }],
      [{ memberId: 'bee', start: 10, end: 20 }],
    ]);
  });

  it('moves the overlapping part of a main session to another lane', () => {
    const spans = [
      buildTestSpan('atlas', '2027-01-08T08:00', '2027-01-08T10:00'),
      buildTestSpan('bee', '2027-01-08T09:00', '2027-01-08T11:00'),
    ];

    expect(listLaneMembers(spans)).toEqual([['atlas', 'bee'], ['bee']]);
  });

  it('includes a session that starts at now', () => {
    expect(listLaneMembers([buildTestSpan('atlas', '2027-01-08T14:00', null)])).toEqual([
      ['atlas'],
    ]);
  });

  it('fits any number of simultaneous sessions in three lanes', () => {
    const spans = Array.from({ length: 20 }, (_, index) =>
      buildTestSpan(`member${index}`, '2027-01-08T08:00', null),
    );

    expect(listLaneMembers(spans).map((lane) => lane.length)).toEqual([1, 1, 18]);
  });
});

describe('listLaneSegments', () => {
  const buildSpan = (memberId: string, start: number, end: number) => ({
    memberId,
    start,
    end,
    isCofront: true,
  });

  it('adds no segment for consecutive spans', () => {
    expect(listLaneSegments([buildSpan('atlas', 0, 10), buildSpan('bee', 10, 20)])).toHaveLength(2);
  });

  it('adds one segment for the interval in which several spans overlap', () => {
    const lane = [buildSpan('atlas', 0, 100), buildSpan('bee', 10, 30), buildSpan('cass', 20, 40)];

    expect(listLaneSegments(lane).slice(lane.length)).toEqual([
      { start: 10, end: 40, memberIds: ['atlas', 'bee', 'cass'] },
    ]);
  });
});

describe('listHourTicks', () => {
  const listTickHours = (range: TimeRange) =>
    listHourTicks(range).map((tick) => new Date(tick).getHours());

  it('chooses a step that suits part of a day', () => {
    const range = { start: Date.parse('2027-01-08T06:00'), end: Date.parse('2027-01-08T14:40') };

    expect(listTickHours(range)).toEqual([6, 9, 12]);
  });

  it('follows the local clock on a daylight saving day', () => {
    setTimeZone('Europe/London');
    const range = getLocalDatesRange('2027-10-31');

    expect(listTickHours(range)).toEqual([0, 6, 12, 18]);
    expect(getRangeFraction(listHourTicks(range)[1]!, range)).toBe(7 / 25);
  });
});
