import { getNoteTitle, type RecordOf } from '@covey/domain';
import type { Where } from '../database';
import { findPage, type PageQuery } from '../queries';
import type { RecordSearch, SearchResult, SearchResultType } from './SearchResult';

/** Returns a search that lists the matching records of `type`, newest first. */
export function createDatedSearch<Type extends SearchResultType>(
  type: Type,
  query: PageQuery<Type>,
  describeRecord: (record: RecordOf<Type>) => Omit<SearchResult, 'type' | 'id'>,
): RecordSearch {
  return (reader, request, terms) => {
    const where = { searchText: { containsAll: terms }, ...query.where } as Where<Type>;
    const { records, nextCursor } = findPage(reader, type, { ...query, where }, request);
    return {
      records: records.map((record) => ({ type, id: record.id, ...describeRecord(record) })),
      nextCursor,
    };
  };
}

export const searchNotes = createDatedSearch('Note', { timeColumn: 'createdAt' }, (note) => ({
  title: getNoteTitle(note),
  text: note.isPreviewHidden ? '' : note.body,
  memberId: note.authorMemberId,
  timestamp: note.createdAt,
  isPreviewHidden: note.isPreviewHidden,
}));

export const searchFrontSessions = createDatedSearch(
  'FrontSession',
  { timeColumn: 'start' },
  (session) => ({
    text: session.note ?? '',
    memberId: session.memberId,
    timestamp: session.start,
  }),
);

export const searchFrontComments = createDatedSearch(
  'FrontComment',
  { timeColumn: 'createdAt' },
  (comment) => ({
    text: comment.text,
    memberId: comment.authorMemberId,
    parentId: comment.sessionId,
    timestamp: comment.createdAt,
  }),
);

export const searchHabits = createDatedSearch('Habit', { timeColumn: 'createdAt' }, (habit) => ({
  title: habit.name,
  text: '',
  color: habit.color,
}));

export const searchSleepLogs = createDatedSearch('SleepLog', { timeColumn: 'end' }, (sleepLog) => ({
  text: sleepLog.note ?? '',
  memberId: sleepLog.memberId,
  timestamp: sleepLog.end,
}));

export const searchPolls = createDatedSearch('Poll', { timeColumn: 'createdAt' }, (poll) => ({
  title: poll.question,
  text: poll.options.map(({ label }) => label).join(' · '),
  timestamp: poll.createdAt,
}));
