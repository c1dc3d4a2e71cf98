import {
  compareStrings,
  DEFAULT_CHANNEL_ID,
  getMessagePreview,
  isChannelMember,
  isChannelVisible,
  type Channel,
  type Message,
} from '@covey/domain';
import { listFronterIds } from '../front';
import { findPage, type Page } from '../queries';
import type { RecordReader } from '../records';

const SCAN_PAGE_SIZE = 20;

interface MessageSummary {
  authorMemberId: string;
  createdAt: string;
  preview: string;
}

export interface ChannelSummary extends Pick<Channel, 'id' | 'name' | 'memberIds' | 'createdAt'> {
  /** False while no current fronter belongs to the channel. */
  isVisible: boolean;
  /** Null if the channel has no message or is not visible. */
  lastMessage: MessageSummary | null;
}

export function getChannel(reader: RecordReader, channelId: string): Channel | null {
  return reader.getRecord('Channel', channelId);
}

export function countChannelMessages(reader: RecordReader, channelId: string): number {
  return reader.countRecords('Message', { channelId });
}

/** A condition on `channelId` scans the whole table, so the channels share their queries. */
function findLastMessages(reader: RecordReader, channelIds: string[]): Map<string, MessageSummary> {
  const lastMessages = new Map<string, MessageSummary>();
  const remainingIds = new Set(channelIds);
  let cursor: number | null = null;
  do {
    const query = {
      timeColumn: 'createdAt',
      where: { channelId: { in: [...remainingIds] } },
    } as const;
    const page: Page<Message> = findPage(reader, 'Message', query, {
      cursor,
      limit: SCAN_PAGE_SIZE,
    });
    for (const message of page.records) {
      const { channelId, authorMemberId, createdAt } = message;
      if (lastMessages.has(channelId)) continue;
      lastMessages.set(channelId, {
        authorMemberId,
        createdAt,
        preview: getMessagePreview(message),
      });
      remainingIds.delete(channelId);
    }
    cursor = page.nextCursor;
  } while (cursor !== null && remainingIds.size > 0);
  return lastMessages;
}

function compareChannels(first: ChannelSummary, second: ChannelSummary): number {
  return (
    Number(second.id === DEFAULT_CHANNEL_ID) - Number(first.id === DEFAULT_CHANNEL_ID) ||
    Number(second.isVisible) - Number(first.isVisible) ||
    compareStrings((second.lastMessage ?? second).createdAt, (first.lastMessage ?? first).createdAt)
  );
}

/** Returns the default channel, then the visible channels by latest activity, then the others. */
export function listChannelSummaries(reader: RecordReader): ChannelSummary[] {
  const fronterIds = listFronterIds(reader);
  const channels = reader.findRecords('Channel');
  const visibleIds = channels
    .filter((channel) => isChannelVisible(channel, fronterIds))
    .map(({ id }) => id);
  const lastMessages = findLastMessages(reader, visibleIds);
  return channels
    .map(({ id, name, memberIds, createdAt }) => ({
      id,
      name,
      memberIds,
      createdAt,
      isVisible: visibleIds.includes(id),
      lastMessage: lastMessages.get(id) ?? null,
    }))
    .sort(compareChannels);
}

export function canSpeakInChannel(
  reader: RecordReader,
  channel: Channel,
  memberId: string,
): boolean {
  return (
    isChannelMember(channel, memberId) &&
    reader.getRow('Member', memberId, ['deleted'])?.deleted === false
  );
}

/** Returns `chosenId` if that member can speak in `channel`, or else the first fronter who can. */
export function findSpeakerId(
  reader: RecordReader,
  channel: Channel,
  chosenId: string | null,
): string | null {
  const candidateIds = [chosenId, ...listFronterIds(reader)];
  return candidateIds.find((id) => id !== null && canSpeakInChannel(reader, channel, id)) ?? null;
}
