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
import { getEpochDay, type RecordReader } from '../records';
import { buildPeriodCondition } from './periodQueries';

/** For up to this many days, the index of `createdDay` is faster than a scan of the table. */
const MAX_INDEX_LOOKUP_DAY_COUNT = 8;

function countMessagesPerChannel(
  reader: RecordReader,
  channelIds: string[],
  period: AwayPeriod,
): number[] {
  const createdAt = buildPeriodCondition(period);
  const firstDay = getEpochDay(period.start);
  const dayCount = getEpochDay(period.end ?? Infinity) - firstDay + 1;
  if (dayCount > MAX_INDEX_LOOKUP_DAY_COUNT) {
    return channelIds.map((channelId) => reader.countRecords('Message', { createdAt, channelId }));
  }

  const messages = Array.from({ length: dayCount }, (_, index) => firstDay + index).flatMap(
    (createdDay) =>
      reader.findRows('Message', { where: { createdDay, createdAt }, select: ['channelId'] }),
  );
  return channelIds.map((id) => messages.filter(({ channelId }) => channelId === id).length);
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
