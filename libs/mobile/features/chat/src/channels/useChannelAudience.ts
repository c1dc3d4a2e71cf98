import type { Channel } from '@covey/domain';
import { formatList } from '@covey/mobile/core';
import { useMembers } from '@covey/mobile/member-ui';

/** "Everyone", "Juno and Cass", "Juno, Cass and 4 others" */
export function useChannelAudience({ memberIds }: Pick<Channel, 'memberIds'>): string {
  const members = useMembers(memberIds);
  return members.length === 0 ? 'Everyone' : formatList(members.map(({ name }) => name));
}
