import { listOverlappingMemberIds, type FrontSession } from '@covey/domain';
import { useLiveQuery, useNow } from '@covey/mobile/core';
import { listFrontSpans, OPEN_SESSION_END } from '@covey/storage';

/** Returns whose sessions, other than the one with `sessionId`, overlap the given times. */
export function useOverlappingMemberIds(
  { start, end }: Pick<FrontSession, 'start' | 'end'>,
  sessionId: string | undefined,
): string[] {
  const now = useNow();
  const range = {
    start: Date.parse(start),
    end: end === null ? OPEN_SESSION_END : Date.parse(end),
  };
  const spans = useLiveQuery(listFrontSpans, range, { id: { not: sessionId } });
  return listOverlappingMemberIds(spans, range, now);
}
