import { LiveQuery, type RecordReader } from '@covey/storage';
import { useMemo } from 'react';
import { useRecordStore } from './AppSessionContext';
import { useQueryResult } from './useQueryResult';
import { useStableValue } from './useStableValue';

/**
 * Returns `query(reader, ...queryArguments)`, and runs it again when a table that it read or the
 * value of an argument changes. `query` must be a module-level function.
 */
export function useLiveQuery<Arguments extends unknown[], Result>(
  query: (reader: RecordReader, ...queryArguments: Arguments) => Result,
  ...queryArguments: Arguments
): Result {
  const { database } = useRecordStore();
  const stableArguments = useStableValue(queryArguments);
  const liveQuery = useMemo(
    () => new LiveQuery(database, (reader) => query(reader, ...stableArguments)),
    [database, query, stableArguments],
  );
  return useQueryResult(liveQuery);
}
