import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { WarningCode } from '../report/warningTexts';
import type { SourceSession } from '../source/SourceData';
import type { NormalizerContext } from './NormalizerContext';

export const OPEN_END = Infinity;

const STALE_FILE_AGE_MS = 30 * millisecondsInDay;

export interface RepairedSession extends Pick<
  SourceSession,
  'id' | 'memberId' | 'isCofront' | 'note'
> {
  start: number;
  /** After `start`, or `OPEN_END`. */
  end: number;
}

/** Returns the session with its times in order, or the reason why it is left out. */
function repairTimes(
  context: NormalizerContext,
  session: SourceSession,
): RepairedSession | WarningCode {
  const sourceEnd = session.isOpen ? OPEN_END : session.end;
  if (session.start === null) return 'sessionWithoutStart';
  if (sourceEnd === null) return 'sessionWithoutEnd';

  const start = Math.floor(Math.min(session.start, sourceEnd));
  const end = Math.floor(Math.max(session.start, sourceEnd));
  if (start === end) return 'emptySession';
  if (sourceEnd < session.start) context.warnings.addWarning('reversedSession');
  const { id, memberId, isCofront, note } = session;
  return { id, memberId, isCofront, note, start, end };
}

/** Marks co-fronts and leaves each member at most one open session. `sessions` is in start order. */
function resolveOverlaps({ warnings }: NormalizerContext, sessions: RepairedSession[]): void {
  // The session of each fronting member that ends last.
  const activeSessions = new Map<string, RepairedSession>();
  for (const session of sessions) {
    for (const [memberId, { end }] of activeSessions) {
      if (end <= session.start) activeSessions.delete(memberId);
    }
    const ownSession = activeSessions.get(session.memberId);
    if (ownSession?.end === OPEN_END && session.end === OPEN_END) {
      ownSession.end = session.start;
      warnings.addWarning('repeatedOpenSession');
    } else if (ownSession !== undefined) {
      warnings.addWarning('overlappingSession');
    }
    session.isCofront ??= activeSessions.size > (ownSession === undefined ? 0 : 1);
    if (session.end > (ownSession?.end ?? 0)) activeSessions.set(session.memberId, session);
  }
}

/** Reports the sessions that an old file leaves open, and ends them if so chosen. */
function resolveStaleSessions(context: NormalizerContext, sessions: RepairedSession[]): void {
  const { lastActivityTime: endTime, reader } = context;
  if (endTime === null || context.now - endTime < STALE_FILE_AGE_MS) return;

  // A session that an earlier import left open is open by the user's choice.
  const staleSessions = sessions.filter(
    ({ id, end }) =>
      end === OPEN_END &&
      reader.getRow('FrontSession', context.getRecordId('FrontSession', id), []) === null,
  );
  if (staleSessions.length === 0) return;

  const memberNames = staleSessions.map(({ memberId }) => context.members.getName(memberId));
  context.staleFront = { memberNames, endTime };
  if (!context.choices.endsStaleSessions) return;
  for (const session of staleSessions) {
    // The last activity is often this session's own start, and a session needs a length.
    session.end = endTime > session.start ? endTime : session.start + millisecondsInMinute;
  }
}

/** Returns the usable sessions of the file in start order. Overlaps are kept. */
export function repairSessions(context: NormalizerContext): RepairedSession[] {
  const timedSessions: RepairedSession[] = [];
  for (const sourceSession of context.data.sessions ?? []) {
    const result = repairTimes(context, sourceSession);
    if (typeof result === 'string') context.warnings.addWarning(result);
    else timedSessions.push(result);
  }
  const sessions = context
    .dropDuplicates(timedSessions)
    .sort((first, second) => first.start - second.start);
  resolveOverlaps(context, sessions);
  resolveStaleSessions(context, sessions);
  // Of a member's two open sessions with one start, the first now has no length.
  return sessions.filter(({ start, end }) => end > start);
}
