import type { ClippedSpan } from './frontSpans';

export interface CofrontPair {
  memberIds: [string, string];
  durationMs: number;
}

/** Returns how long each two members fronted together, longest first. `spans` must be merged and sorted. */
export function listCofrontPairs(spans: readonly ClippedSpan[]): CofrontPair[] {
  const pairs = new Map<string, CofrontPair>();
  let activeSpans: ClippedSpan[] = [];
  for (const span of spans) {
    activeSpans = activeSpans.filter(({ end }) => end > span.start);
    for (const other of activeSpans) {
      const memberIds: CofrontPair['memberIds'] = [other.memberId, span.memberId];
      const key = [...memberIds].sort().join();
      const pair = pairs.get(key) ?? { memberIds, durationMs: 0 };
      pair.durationMs += Math.min(other.end, span.end) - span.start;
      pairs.set(key, pair);
    }
    activeSpans.push(span);
  }
  return [...pairs.values()].sort((first, second) => second.durationMs - first.durationMs);
}
