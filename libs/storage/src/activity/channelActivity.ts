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

/** Up to this count, reading the messages is faster than scanning the table once per channel. */
const MAX_READ_MESSAGE_COUNT = 500;

function countMessagesPerChannel(
  reader: RecordReader,
  channelIds: string[],
  period: AwayPeriod,
): number[] {
  const createdAt = buildPeriodCondition(period);
  const messages = reader.findRows('Message', {
    where: { createdAt },
    select: ['channelId'],
    limit: MAX_READ_MESSAGE_COUNT,
  });
  return channelIds.map((channelId) =>
    messages.length < MAX_READ_MESSAGE_COUNT
      ? messages.filter((message) => message.channelId === channelId).length
      : reader.countRecords('Message', { createdAt, channelId }),
  );
}

/**
 * Counts the messages of `period` in each channel of the member, busiest first. Anyone can open a
 * summary from a profile, so a channel must also be visible to who is fronting.
 */
export function listChannelActivity(
  reader: RecordReader,
  memberId: string,
  period: AwayPeriod,
): ChannelActivity[] {
  const fronterIds = listFronterIds(reader);
  const channels = reader
    .findRecords('Channel')
    .filter(
      (channel) => isChannelMember(channel, memberId) && isChannelVisible(channel, fronterIds),
    );
  const channelIds = channels.map(({ id }) => id);
  const messageCounts = countMessagesPerChannel(reader, channelIds, period);
  return channels
    .map(({ id, name }, index) => ({ id, name, messageCount: messageCounts[index] ?? 0 }))
    .filter(({ messageCount }) => messageCount > 0)
    .sort(
      (first, second) =>
        second.messageCount - first.messageCount || compareNames(first.name, second.name),
    );
}

/** Returns the first or last message of `period` in a channel that `listChannelActivity` lists. */
export function findMessageInPeriod(
  reader: RecordReader,
  channelId: string,
  period: AwayPeriod,
  position: 'first' | 'last',
): Message | null {
  const direction = position === 'first' ? 'asc' : 'desc';
  const cursor = position === 'first' ? period.start - 1 : period.end;
  const query = { timeColumn: 'createdAt', where: { channelId }, direction } as const;
  return findPage(reader, 'Message', query, { cursor, limit: 1 }).records[0] ?? null;
}
