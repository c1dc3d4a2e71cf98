import { isChannelVisible, type Channel } from '@covey/domain';
import { listFronterIds } from '../front';
import type { Page, PageRequest } from '../queries';
import type { RecordReader } from '../records';
import { createDatedSearch } from './datedRecordSearches';
import type { RecordSearch, SearchResult } from './SearchResult';

function createMessageSearch(channels: Channel[]): RecordSearch {
  const namesByChannelId = new Map(channels.map(({ id, name }) => [id, name]));
  const where = { channelId: { in: [...namesByChannelId.keys()] } };
  return createDatedSearch('Message', { timeColumn: 'createdAt', where }, (message) => ({
    text: message.text ?? '',
    memberId: message.authorMemberId,
    parentId: message.channelId,
    channelName: namesByChannelId.get(message.channelId),
    timestamp: message.createdAt,
  }));
}

function listSearchableChannels(reader: RecordReader): Channel[] {
  const fronterIds = listFronterIds(reader);
  return reader.findRecords('Channel').filter((channel) => isChannelVisible(channel, fronterIds));
}

/** Counts the channels that `searchMessages` excludes, because no fronter belongs to them. */
export function countUnsearchedChannels(reader: RecordReader): number {
  return reader.countRecords('Channel') - listSearchableChannels(reader).length;
}

export function searchMessages(
  reader: RecordReader,
  request: PageRequest,
  terms: string[],
): Page<SearchResult> {
  return createMessageSearch(listSearchableChannels(reader))(reader, request, terms);
}

/** Searches one channel whoever is fronting, because its thread is already open. */
export function searchChannelMessages(
  reader: RecordReader,
  request: PageRequest,
  channelId: string,
  terms: string[],
): Page<SearchResult> {
  const channels = reader.findRecords('Channel', { where: { id: channelId } });
  return createMessageSearch(channels)(reader, request, terms);
}
