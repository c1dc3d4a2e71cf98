import type { Reaction } from '../records';

export interface ReactionGroup {
  emoji: string;
  memberIds: string[];
}

function isSameReaction(first: Reaction, second: Reaction): boolean {
  return first.emoji === second.emoji && first.memberId === second.memberId;
}

export function hasReaction(reactions: Reaction[], reaction: Reaction): boolean {
  return reactions.some((other) => isSameReaction(other, reaction));
}

export function toggleReaction(reactions: Reaction[], reaction: Reaction): Reaction[] {
  return hasReaction(reactions, reaction)
    ? reactions.filter((other) => !isSameReaction(other, reaction))
    : [...reactions, reaction];
}

/** Groups `reactions` by emoji, in order of first use. */
export function groupReactions(reactions: Reaction[]): ReactionGroup[] {
  const memberIdsByEmoji = new Map<string, string[]>();
  for (const { emoji, memberId } of reactions) {
    memberIdsByEmoji.set(emoji, [...(memberIdsByEmoji.get(emoji) ?? []), memberId]);
  }
  return [...memberIdsByEmoji].map(([emoji, memberIds]) => ({ emoji, memberIds }));
}
