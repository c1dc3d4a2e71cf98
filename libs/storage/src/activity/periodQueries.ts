import type { AwayPeriod, RecordOf, RecordType, TruncatedList } from '@covey/domain';
import type { Operators, Where } from '../database';
import { findPage, type PageQuery } from '../queries';
import type { RecordReader } from '../records';

export function buildPeriodCondition({ start, end }: AwayPeriod): Operators<number> {
  return { gte: start, lt: end ?? undefined };
}

/** Counts the records whose time lies in `period`, and returns the newest `limit` of them. */
export function findLatestInPeriod<Type extends RecordType>(
  reader: RecordReader,
  type: Type,
  { limit, ...query }: PageQuery<Type> & { limit: number },
  period: AwayPeriod,
): TruncatedList<RecordOf<Type>> {
  const where = { [query.timeColumn]: buildPeriodCondition(period), ...query.where };
  const totalCount = reader.countRecords(type, where as Where<Type>);
  if (totalCount === 0) return { totalCount, records: [] };

  const request = { cursor: period.end, limit: Math.min(limit, totalCount) };
  return {
    totalCount,
    records: findPage(reader, type, query, request).records.slice(0, request.limit),
  };
}
