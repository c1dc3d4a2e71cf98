import { isCompletionRecent, selectCompletionMemberId } from './habitCompletions';

const ATLAS = { id: 'atlas', isCustomFront: false, deleted: false };
const BEE = { id: 'bee', isCustomFront: false, deleted: false };

describe('selectCompletionMemberId', () => {
  it('selects the main fronter for a habit of the whole system', () => {
    expect(selectCompletionMemberId([ATLAS, BEE], [])).toBe('atlas');
  });

  it('prefers a co-fronter who is assigned to the habit', () => {
    expect(selectCompletionMemberId([ATLAS, BEE], ['bee'])).toBe('bee');
  });

  it('does not select an assigned member who is not fronting', () => {
    expect(selectCompletionMemberId([], ['bee'])).toBeNull();
  });

  it.each(['isCustomFront', 'deleted'])('does not select a fronter with %s', (flag) => {
    expect(selectCompletionMemberId([{ ...ATLAS, [flag]: true }], [])).toBeNull();
  });
});

describe('isCompletionRecent', () => {
  it.each([
    { completedAt: '2027-01-07T20:01:00.000Z', expected: true },
    { completedAt: '2027-01-07T20:00:00.000Z', expected: false },
    { completedAt: null, expected: false },
  ])('is $expected at 8:00 on 8 January for $completedAt', ({ completedAt, expected }) => {
    expect(isCompletionRecent({ completedAt }, new Date('2027-01-08T08:00:00Z'))).toBe(expected);
  });
});
