import type { FrontSession } from '../records';
import { compareStrings } from '../text';

function compareByStart(first: FrontSession, second: FrontSession): number {
  return compareStrings(first.start, second.start) || compareStrings(first.id, second.id);
}

/** Sorts open sessions for display: the main fronter, then the co-fronters by start. */
export function sortOpenSessions(openSessions: readonly FrontSession[]): FrontSession[] {
  return [...openSessions].sort(
    (first, second) =>
      Number(first.isCofront) - Number(second.isCofront) || compareByStart(first, second),
  );
}

/** Whether `session` cannot stay open once `other` has started. */
export function isSessionSupersededBy(session: FrontSession, other: FrontSession): boolean {
  if (other.memberId === session.memberId) return compareByStart(other, session) > 0;
  return !other.isCofront && other.start > session.start;
}

/** Returns the earliest start among the `candidates` that supersede `session`, or null. */
export function findSupersedingStart(
  session: FrontSession,
  candidates: readonly FrontSession[],
): string | null {
  const starts = candidates
    .filter((other) => isSessionSupersededBy(session, other))
    .map(({ start }) => start);
  return starts.sort(compareStrings)[0] ?? null;
}

/**
 * Returns `time`, or the first valid end if `session` starts at or after `time`. That happens when
 * the device that started the session has a clock that runs ahead.
 */
export function getValidSessionEnd(session: FrontSession, time: string): string {
  return time > session.start ? time : new Date(Date.parse(session.start) + 1).toISOString();
}

/**
 * Returns the `isCofront` changes that let all `openSessions` stay open: a main session that is not
 * the earliest becomes a co-front, and the earliest becomes the main session.
 */
export function listCofrontCorrections(
  openSessions: readonly FrontSession[],
): Pick<FrontSession, 'id' | 'isCofront'>[] {
  const [earliest] = [...openSessions].sort(compareByStart);
  if (earliest === undefined) return [];

  const mainSessions = openSessions.filter(({ isCofront }) => !isCofront);
  const demotions = mainSessions
    .filter(({ start }) => start > earliest.start)
    .map(({ id }) => ({ id, isCofront: true }));
  const needsMainSession = demotions.length > 0 && demotions.length === mainSessions.length;
  return needsMainSession ? [...demotions, { id: earliest.id, isCofront: false }] : demotions;
}
