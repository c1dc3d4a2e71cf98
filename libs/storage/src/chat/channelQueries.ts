import {
  compareStrings,
  DEFAULT_CHANNEL_ID,
  getMessagePreview,
  isChannelMember,
  isChannelVisible,
  type Channel,
} from '@covey/domain';
import { listFronterIds } from '../front';
import { findPage } from '../queries';
import type { RecordReader } from '../records';

export interface ChannelSummary extends Pick<Channel, 'id' | 'name' | 'memberIds'> {
  /** False while no current fronter belongs to the channel. */
  isVisible: boolean;
  /** Null if the channel has no message or is not visible. */
  lastMessage: { authorMemberId: string; createdAt: string; preview: string } | null;
}

export function getChannel(reader: RecordReader, channelId: string): Channel | null {
  return reader.getRecord('Channel', channelId);
}

export function countChannelMessages(reader: RecordReader, channelId: string): number {
  return reader.countRecords('Message', { channelId });
}

function findLastMessage(reader: RecordReader, channelId: string): ChannelSummary['lastMessage'] {
  const query = { timeColumn: 'createdAt', where: { channelId } } as const;
  const [message] = findPage(reader, 'Message', query, { cursor: null, limit: 1 }).records;
  if (message === undefined) return null;
  const { authorMemberId, createdAt } = message;
  return { authorMemberId, createdAt, preview: getMessagePreview(message) };
}

/** Returns the default channel, then the visible channels by latest activity, then the others. */
export function listChannelSummaries(reader: RecordReader): ChannelSummary[] {
  const fronterIds = listFronterIds(reader);
  return reader
    .findRecords('Channel')
    .map(({ id, name, memberIds, createdAt }) => {
      const isVisible = isChannelVisible({ memberIds }, fronterIds);
      const lastMessage = isVisible ? findLastMessage(reader, id) : null;
      return {
        id,
        name,
        memberIds,
        isVisible,
        lastMessage,
        activeAt: lastMessage?.createdAt ?? createdAt,
      };
    })
    .sort(
      (first, second) =>
        Number(second.id === DEFAULT_CHANNEL_ID) - Number(first.id === DEFAULT_CHANNEL_ID) ||
        Number(second.isVisible) - Number(first.isVisible) ||
        compareStrings(second.activeAt, first.activeAt),
    );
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
