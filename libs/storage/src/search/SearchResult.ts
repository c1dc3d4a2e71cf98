import type { Page, PageRequest } from '../queries';
import type { RecordReader } from '../records';

/** The record types that search covers, in the order of the result groups. */
export const SEARCH_RESULT_TYPES = [
  'Member',
  'Group',
  'Note',
  'Message',
  'FrontSession',
  'FrontComment',
  'Habit',
  'SleepLog',
  'Poll',
] as const;

export type SearchResultType = (typeof SEARCH_RESULT_TYPES)[number];

export interface SearchResult {
  type: SearchResultType;
  id: string;
  /** Undefined for a record without a name or title, such as a message. */
  title?: string;
  /** The searchable text besides the title. It never holds the body of a hidden note. */
  text: string;
  /** The member who wrote the record or whom it is about. */
  memberId?: string | null;
  /** The channel of a message, or the session of a comment. */
  parentId?: string;
  channelName?: string;
  timestamp?: string;
  color?: string;
  isPreviewHidden?: boolean;
}

/** Returns one page of the records of one type that contain all of the normalized `terms`. */
export type RecordSearch = (
  reader: RecordReader,
  request: PageRequest,
  terms: string[],
) => Page<SearchResult>;
