import { getAwayPeriod, isActivitySummaryUnread } from './awayPeriod';

describe('getAwayPeriod', () => {
  const member = { createdAt: new Date(5).toISOString() };

  it('runs from the last end to the start of the open session', () => {
    const spans = [
      { start: 90, end: null },
      { start: 30, end: 40 },
      { start: 10, end: 20 },
    ];

    expect(getAwayPeriod(member, spans)).toEqual({ start: 40, end: 90, hasFrontedBefore: true });
  });

  it('treats consecutive sessions as one stay', () => {
    const spans = [
      { start: 90, end: null },
      { start: 70, end: 90 },
      { start: 10, end: 20 },
    ];

    expect(getAwayPeriod(member, spans)).toMatchObject({ start: 20, end: 70 });
  });

  it('starts at the latest end when one session contains another', () => {
    const spans = [
      { start: 90, end: null },
      { start: 20, end: 30 },
      { start: 10, end: 50 },
    ];

    expect(getAwayPeriod(member, spans).start).toBe(50);
  });

  it('has no end while the member is away', () => {
    expect(getAwayPeriod(member, [{ start: 10, end: 20 }])).toMatchObject({ start: 20, end: null });
  });

  it('starts at the creation of a member who fronts for the first time', () => {
    expect(getAwayPeriod(member, [{ start: 90, end: null }])).toEqual({
      start: 5,
      end: 90,
      hasFrontedBefore: false,
    });
  });
});

describe('isActivitySummaryUnread', () => {
  const period = { start: 20, end: 90, hasFrontedBefore: true };

  it('is true if the last read precedes the return', () => {
    expect(isActivitySummaryUnread({ summaryReadAt: new Date(89).toISOString() }, period)).toBe(
      true,
    );
  });

  it('is false once read at or after the return', () => {
    expect(isActivitySummaryUnread({ summaryReadAt: new Date(90).toISOString() }, period)).toBe(
      false,
    );
  });

  it('is false while the member is away', () => {
    expect(isActivitySummaryUnread({ summaryReadAt: null }, { ...period, end: null })).toBe(false);
  });
});
