import { useLiveQuery } from '@covey/mobile/core';
import { findMatchingMemberIds, type MemberFilter } from '@covey/storage';
import { useState } from 'react';

const EMPTY_FILTER: MemberFilter = { searchInput: '', groupId: null };

interface MemberFilterState<Entry> {
  filter: MemberFilter;
  setFilter: (filter: MemberFilter) => void;
  clearFilter: () => void;
  isFiltered: boolean;
  /** As the `key` of the list, it makes the results of a new filter start at the top. */
  listKey: string;
  matchingEntries: readonly Entry[];
}

/** Holds the state of a `MemberFilterBar` and applies it to `entries`. */
export function useMemberFilter<Entry extends { id: string }>(
  entries: readonly Entry[],
): MemberFilterState<Entry> {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const matchingIds = useLiveQuery(findMatchingMemberIds, filter);

  return {
    filter,
    setFilter,
    clearFilter: () => setFilter(EMPTY_FILTER),
    isFiltered: matchingIds !== null,
    listKey: JSON.stringify(filter),
    matchingEntries:
      matchingIds === null ? entries : entries.filter(({ id }) => matchingIds.has(id)),
  };
}
