import { compareStrings } from '@covey/domain';
import type { Where } from '../database';
import type { Page, PageRequest } from '../queries';
import { DEPENDENT_RECORDS, INCLUDE_DELETED, type RecordReader } from '../records';
import {
  DELETED_RECORD_TYPES,
  readDeletedRecordContent,
  type DeletedRecordContent,
  type DeletedRecordType,
} from './deletedRecordContent';
import { RESTORABLE_FILTER } from './purgeExpiredRecords';

interface Deletion {
  type: DeletedRecordType;
  id: string;
  /** Epoch milliseconds. */
  purgeAt: number;
}

export interface DeletedRecord extends Deletion, DeletedRecordContent {
  /** The number of messages, comments, completions or votes that return with the record. */
  dependentCount: number;
}

const PARENT_COLUMNS = ['id', 'deleted', 'isRestorable', 'purgeAt'] as const;

/**
 * Returns one filter per parent for a dependent type. It skips the dependents deleted together with
 * that parent, which share its `purgeAt`, without reading them: a channel can have thousands.
 */
function listDeletionFilters(
  reader: RecordReader,
  type: DeletedRecordType,
): Where<DeletedRecordType>[] {
  if (type === 'Message') {
    return reader
      .findRows('Channel', { where: INCLUDE_DELETED, select: PARENT_COLUMNS })
      .filter(({ deleted, isRestorable }) => !deleted || isRestorable)
      .map(({ id, purgeAt }) => ({ channelId: id, purgeAt: { not: purgeAt } }));
  }
  if (type === 'FrontComment') {
    const comments = reader.findRows(type, { where: RESTORABLE_FILTER, select: ['sessionId'] });
    return [...new Set(comments.map(({ sessionId }) => sessionId))]
      .flatMap((sessionId) => reader.getRow('FrontSession', sessionId, PARENT_COLUMNS) ?? [])
      .filter(({ deleted, isRestorable }) => !deleted || isRestorable)
      .map(({ id, purgeAt }) => ({ sessionId: id, purgeAt: { not: purgeAt } }));
  }
  return [{}];
}

function listLatestDeletions(
  reader: RecordReader,
  type: DeletedRecordType,
  limit: number,
): Deletion[] {
  return listDeletionFilters(reader, type)
    .flatMap((filter) =>
      reader.findRows(type, {
        where: { ...RESTORABLE_FILTER, ...filter },
        orderBy: { purgeAt: 'desc', id: 'asc' },
        select: ['id', 'purgeAt'],
        limit,
      }),
    )
    .flatMap(({ id, purgeAt }) => (purgeAt === null ? [] : { type, id, purgeAt }));
}

function countDependents(reader: RecordReader, { type, id, purgeAt }: Deletion): number {
  const dependency = DEPENDENT_RECORDS[type];
  if (dependency === undefined) return 0;
  return reader.countRecords(dependency.type, {
    ...RESTORABLE_FILTER,
    [dependency.parentColumn]: id,
    purgeAt,
  });
}

function readDeletedRecord(reader: RecordReader, deletion: Deletion): DeletedRecord {
  const record = reader.getRecordOrTombstone(deletion.type, deletion.id);
  const content = record && readDeletedRecordContent(reader, deletion.type, record);
  return { ...deletion, ...content, dependentCount: countDependents(reader, deletion) };
}

/**
 * Returns the restorable records, latest deletion first. The cursor is an offset, because one
 * operation can delete any number of records at the same time.
 */
export function listDeletedRecords(
  reader: RecordReader,
  { cursor, limit }: PageRequest,
): Page<DeletedRecord> {
  const startIndex = cursor ?? 0;
  const endIndex = startIndex + limit;
  const deletions = DELETED_RECORD_TYPES.flatMap((type) =>
    listLatestDeletions(reader, type, endIndex + 1),
  );
  deletions.sort(
    (first, second) => second.purgeAt - first.purgeAt || compareStrings(first.id, second.id),
  );
  return {
    records: deletions
      .slice(startIndex, endIndex)
      .map((deletion) => readDeletedRecord(reader, deletion)),
    nextCursor: deletions.length > endIndex ? endIndex : null,
  };
}
