import { selectCreditedMemberId } from './habitCompletions';

const ATLAS = { id: 'atlas', isCustomFront: false, deleted: false };
const BEE = { id: 'bee', isCustomFront: false, deleted: false };

describe('selectCreditedMemberId', () => {
  it('selects the main fronter for a habit of the whole system', () => {
    expect(selectCreditedMemberId([ATLAS, BEE], [])).toBe('atlas');
  });

  it('prefers a co-fronter who is assigned to the habit', () => {
    expect(selectCreditedMemberId([ATLAS, BEE], ['bee'])).toBe('bee');
  });

  it('does not select an assigned member who is not fronting', () => {
    expect(selectCreditedMemberId([], ['bee'])).toBeNull();
  });

  it.each(['isCustomFront', 'deleted'])('does not select a fronter with %s', (flag) => {
    expect(selectCreditedMemberId([{ ...ATLAS, [flag]: true }], [])).toBeNull();
  });
});
