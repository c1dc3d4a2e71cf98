import { PagedLiveQuery, type Page, type PageRequest, type RecordReader } from '@covey/storage';
import { useMemo } from 'react';
import { useRecordStore } from './AppSessionContext';
import { useQueryResult } from './useQueryResult';
import { useStableValue } from './useStableValue';

export interface PagedResult<Item> {
  records: Item[];
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/** Like `useLiveQuery`, for a query that returns one page. New arguments start at the first page. */
export function usePagedQuery<Arguments extends unknown[], Item extends { id: string }>(
  query: (reader: RecordReader, request: PageRequest, ...queryArguments: Arguments) => Page<Item>,
  ...queryArguments: Arguments
): PagedResult<Item> {
  const { database } = useRecordStore();
  const stableArguments = useStableValue(queryArguments);
  const pagedQuery = useMemo(
    () =>
      new PagedLiveQuery(database, (reader, request) => query(reader, request, ...stableArguments)),
    [database, query, stableArguments],
  );
  const { records, nextCursor } = useQueryResult(pagedQuery);
  return { records, hasNextPage: nextCursor !== null, loadNextPage: pagedQuery.loadNextPage };
}
