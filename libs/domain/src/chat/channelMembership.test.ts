import { isChannelMember, isChannelVisible } from './channelMembership';

describe('isChannelMember', () => {
  it('includes every member when memberIds is empty', () => {
    expect(isChannelMember({ memberIds: [] }, 'atlas')).toBe(true);
  });

  it('excludes a member who is not in memberIds', () => {
    expect(isChannelMember({ memberIds: ['bee'] }, 'atlas')).toBe(false);
  });
});

describe('isChannelVisible', () => {
  it.each([
    { memberIds: [], fronterIds: [], expected: true },
    { memberIds: ['bee'], fronterIds: [], expected: false },
    { memberIds: ['bee'], fronterIds: ['atlas'], expected: false },
    { memberIds: ['bee'], fronterIds: ['atlas', 'bee'], expected: true },
  ])(
    'is $expected for members $memberIds and fronters $fronterIds',
    ({ memberIds, fronterIds, expected }) => {
      expect(isChannelVisible({ memberIds }, fronterIds)).toBe(expected);
    },
  );
});
