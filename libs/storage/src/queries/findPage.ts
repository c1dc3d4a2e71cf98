import type { RecordOf, RecordType } from '@covey/domain';
import { millisecondsInDay } from 'date-fns/constants';
import type { ColumnName, Operators, Query, Where } from '../database';
import type { RecordReader } from '../records';

export interface PageRequest {
  /** Exclusive bound in epoch milliseconds, or null to start at the first record. */
  cursor: number | null;
  limit: number;
}

export interface Page<Item> {
  records: Item[];
  /** Null on the last page. */
  nextCursor: number | null;
}

export interface PageQuery<Type extends RecordType> {
  timeColumn: ColumnName<Type> & keyof RecordOf<Type>;
  /** Conditions on columns other than `timeColumn`. */
  where?: Where<Type>;
  /** Defaults to `desc`: newest first. */
  direction?: 'asc' | 'desc';
}

// Realm sorts every match before it applies a limit, so the search widens a time window instead.
const WINDOW_DAY_COUNTS = [7, 60, 730];

function listTimeRanges(cursor: number | null, direction: 'asc' | 'desc'): Operators<number>[] {
  const bound = direction === 'desc' ? { lt: cursor ?? undefined } : { gt: cursor ?? undefined };
  // The origin affects only the speed of the search, never its result.
  const origin = cursor ?? Date.now();
  const windows = WINDOW_DAY_COUNTS.map((dayCount) =>
    direction === 'desc'
      ? { ...bound, gte: origin - dayCount * millisecondsInDay }
      : { ...bound, lte: origin + dayCount * millisecondsInDay },
  );
  return [...windows, bound];
}

/**
 * Returns about `limit` records in time order. Records with the same time stay on one page, so a
 * time alone is a cursor.
 */
export function findPage<Type extends RecordType>(
  reader: RecordReader,
  type: Type,
  { timeColumn, where, direction = 'desc' }: PageQuery<Type>,
  { cursor, limit }: PageRequest,
): Page<RecordOf<Type>> {
  const orderBy = { [timeColumn]: direction, id: direction };
  const findInRange = (range: Operators<number> | number, rowLimit?: number): RecordOf<Type>[] => {
    const query = { where: { [timeColumn]: range, ...where }, orderBy, limit: rowLimit };
    return reader.findRecords(type, query as Query<Type>);
  };

  let records: RecordOf<Type>[] = [];
  for (const range of listTimeRanges(cursor, direction)) {
    records = findInRange(range, limit + 1);
    if (records.length > limit) break;
  }

  const [lastRecord, followingRecord] = records.slice(limit - 1);
  if (lastRecord === undefined || followingRecord === undefined) {
    return { records, nextCursor: null };
  }
  const lastTime = lastRecord[timeColumn];
  const nextCursor = Date.parse(lastTime as string);
  if (followingRecord[timeColumn] !== lastTime) {
    return { records: records.slice(0, limit), nextCursor };
  }
  const precedingRecords = records.filter((record) => record[timeColumn] !== lastTime);
  return { records: [...precedingRecords, ...findInRange(nextCursor)], nextCursor };
}
