import type { SystemFeature } from '@covey/domain';
import type { Page, PageRequest } from '../queries';
import type { RecordReader } from '../records';
import { getSystem } from '../system';
import {
  searchFrontComments,
  searchFrontSessions,
  searchHabits,
  searchNotes,
  searchPolls,
  searchSleepLogs,
} from './datedRecordSearches';
import { searchMessages } from './messageSearch';
import { searchGroups, searchMembers } from './namedRecordSearches';
import {
  SEARCH_RESULT_TYPES,
  type RecordSearch,
  type SearchResult,
  type SearchResultType,
} from './SearchResult';

const PREVIEW_RESULT_COUNT = 3;

const RECORD_SEARCHES: Record<SearchResultType, RecordSearch> = {
  Member: searchMembers,
  Group: searchGroups,
  Note: searchNotes,
  Message: searchMessages,
  FrontSession: searchFrontSessions,
  FrontComment: searchFrontComments,
  Habit: searchHabits,
  SleepLog: searchSleepLogs,
  Poll: searchPolls,
};

const REQUIRED_FEATURES: Partial<Record<SearchResultType, SystemFeature>> = {
  Habit: 'habits',
  SleepLog: 'sleep',
  Poll: 'polls',
};

export interface SearchResultGroup {
  type: SearchResultType;
  results: SearchResult[];
  hasMoreResults: boolean;
}

/** Excludes the types of disabled features. */
export function listSearchableTypes(reader: RecordReader): SearchResultType[] {
  const { enabledFeatures } = getSystem(reader);
  return SEARCH_RESULT_TYPES.filter((type) => {
    const feature = REQUIRED_FEATURES[type];
    return feature === undefined || enabledFeatures.includes(feature);
  });
}

/** Returns one page of one result group. `terms` come from `parseSearchTerms`. */
export function searchRecords(
  reader: RecordReader,
  request: PageRequest,
  type: SearchResultType,
  terms: string[],
): Page<SearchResult> {
  const isSearchable = terms.length > 0 && listSearchableTypes(reader).includes(type);
  return isSearchable
    ? RECORD_SEARCHES[type](reader, request, terms)
    : { records: [], nextCursor: null };
}

/** Returns the first few results of each type that has any. */
export function searchEverything(reader: RecordReader, terms: string[]): SearchResultGroup[] {
  return SEARCH_RESULT_TYPES.map((type) => {
    const { records, nextCursor } = searchRecords(
      reader,
      { cursor: null, limit: PREVIEW_RESULT_COUNT },
      type,
      terms,
    );
    return {
      type,
      results: records.slice(0, PREVIEW_RESULT_COUNT),
      hasMoreResults: nextCursor !== null,
    };
  }).filter(({ results }) => results.length > 0);
}
