import {
  compareNames,
  isChannelMember,
  isChannelVisible,
  type AwayPeriod,
  type ChannelActivity,
  type Message,
} from '@covey/domain';
import { listFronterIds } from '../front';
import { findPage } from '../queries';
import type { RecordReader } from '../records';
import { buildPeriodCondition } from './periodQueries';

/**
 * Counts the messages that others sent during `period`, per channel of the member, busiest first.
 * Anyone can open a summary from a profile, so a channel must also be visible to who is fronting.
 */
export function listChannelActivity(
  reader: RecordReader,
  memberId: string,
  period: AwayPeriod,
): ChannelActivity[] {
  const fronterIds = listFronterIds(reader);
  return reader
    .findRecords('Channel')
    .filter(
      (channel) => isChannelMember(channel, memberId) && isChannelVisible(channel, fronterIds),
    )
    .map(({ id, name }) => ({
      id,
      name,
      messageCount: reader.countRecords('Message', {
        createdAt: buildPeriodCondition(period),
        channelId: id,
        authorMemberId: { not: memberId },
      }),
    }))
    .filter(({ messageCount }) => messageCount > 0)
    .sort(
      (first, second) =>
        second.messageCount - first.messageCount || compareNames(first.name, second.name),
    );
}

/** Returns the first and the last of the messages that `listChannelActivity` counted in a channel. */
export function getMissedMessageBounds(
  reader: RecordReader,
  channelId: string,
  memberId: string,
  period: AwayPeriod,
): { firstMessage: Message | undefined; lastMessage: Message | undefined } {
  const where = { channelId, authorMemberId: { not: memberId } };
  const findMessage = (direction: 'asc' | 'desc', cursor: number | null): Message | undefined =>
    findPage(reader, 'Message', { timeColumn: 'createdAt', where, direction }, { cursor, limit: 1 })
      .records[0];
  return {
    firstMessage: findMessage('asc', period.start - 1),
    lastMessage: findMessage('desc', period.end),
  };
}
