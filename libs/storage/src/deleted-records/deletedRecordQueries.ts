import { compareStrings } from '@covey/domain';
import type { Row, Where } from '../database';
import type { Page, PageRequest } from '../queries';
import { countDependents, INCLUDE_DELETED, type RecordReader } from '../records';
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

type ParentRow = Pick<Row<DeletedRecordType>, (typeof PARENT_COLUMNS)[number]>;

/**
 * Returns the filters for the dependents that were deleted on their own. Those deleted with their
 * parent share its `purgeAt` and are never read, because a channel can have thousands.
 */
function listDependentFilters(
  parentColumn: string,
  parents: ParentRow[],
): Where<DeletedRecordType>[] {
  const unpurgedParents = parents.filter(({ deleted, isRestorable }) => !deleted || isRestorable);
  return [...new Set(unpurgedParents.map(({ purgeAt }) => purgeAt))].map((purgeAt) => {
    const ids = unpurgedParents.filter((parent) => parent.purgeAt === purgeAt).map(({ id }) => id);
    return { [parentColumn]: { in: ids }, purgeAt: { not: purgeAt } };
  });
}

function listDeletionFilters(
  reader: RecordReader,
  type: DeletedRecordType,
): Where<DeletedRecordType>[] {
  if (type === 'Message') {
    const channels = reader.findRows('Channel', { where: INCLUDE_DELETED, select: PARENT_COLUMNS });
    return listDependentFilters('channelId', channels);
  }
  if (type === 'FrontComment') {
    const sessions = reader
      .findRows(type, { where: RESTORABLE_FILTER, select: ['sessionId'] })
      .flatMap(({ sessionId }) => reader.getRow('FrontSession', sessionId, PARENT_COLUMNS) ?? []);
    return listDependentFilters('sessionId', sessions);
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

/** A live dependent was written on a device that had not received the deletion. */
function countRestorableDependents(reader: RecordReader, deletion: Deletion): number {
  return (
    countDependents(reader, deletion, { ...RESTORABLE_FILTER, purgeAt: deletion.purgeAt }) +
    countDependents(reader, deletion, { deleted: false })
  );
}

function readDeletedRecord(reader: RecordReader, deletion: Deletion): DeletedRecord {
  const record = reader.getRecordOrTombstone(deletion.type, deletion.id);
  const content = record && readDeletedRecordContent(reader, deletion.type, record);
  return { ...deletion, ...content, dependentCount: countRestorableDependents(reader, deletion) };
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
