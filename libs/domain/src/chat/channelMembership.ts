import type { Channel } from '../records';

type ChannelMembership = Pick<Channel, 'memberIds'>;

/** A channel with no `memberIds` belongs to every member. */
export function isChannelMember(channel: ChannelMembership, memberId: string): boolean {
  return channel.memberIds.length === 0 || channel.memberIds.includes(memberId);
}

/**
 * Returns whether previews and search results may show the messages of `channel` while
 * `fronterIds` front. With nobody fronting, that holds only for a channel of every member.
 */
export function isChannelVisible(channel: ChannelMembership, fronterIds: string[]): boolean {
  return channel.memberIds.length === 0 || fronterIds.some((id) => isChannelMember(channel, id));
}
