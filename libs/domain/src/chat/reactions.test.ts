import { groupReactions, toggleReaction } from './reactions';

const atlasHeart = { emoji: '💜', memberId: 'atlas' };
const atlasThumb = { emoji: '👍', memberId: 'atlas' };
const beeHeart = { emoji: '💜', memberId: 'bee' };

it('lets one member react with several emoji', () => {
  expect(toggleReaction([atlasHeart], atlasThumb)).toEqual([atlasHeart, atlasThumb]);
});

it('removes only the reaction of the member who toggles it', () => {
  expect(toggleReaction([atlasHeart, beeHeart], atlasHeart)).toEqual([beeHeart]);
});

it('groups reactions by emoji in order of first use', () => {
  expect(groupReactions([atlasHeart, atlasThumb, beeHeart])).toEqual([
    { emoji: '💜', memberIds: ['atlas', 'bee'] },
    { emoji: '👍', memberIds: ['atlas'] },
  ]);
});
