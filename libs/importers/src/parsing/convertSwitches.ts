import type { WarningCounter } from '../report/WarningCounter';
import type { SourceSession } from '../source/SourceData';

export interface SourceSwitch {
  time: number | null;
  /** Everyone who fronts from `time` on. */
  memberIds: string[];
}

/** Opens a session when a member enters the front, and closes it when they leave. */
export function convertSwitches(
  switches: SourceSwitch[],
  warnings: WarningCounter,
): SourceSession[] {
  const timedSwitches = switches
    .flatMap(({ time, memberIds }) => (time === null ? [] : { time, memberIds }))
    .sort((first, second) => first.time - second.time);
  warnings.addWarning('sessionWithoutStart', switches.length - timedSwitches.length);

  const sessions: SourceSession[] = [];
  const openSessions = new Map<string, SourceSession>();
  for (const { time, memberIds } of timedSwitches) {
    for (const [memberId, session] of openSessions) {
      if (memberIds.includes(memberId)) continue;
      session.end = time;
      session.isOpen = false;
      openSessions.delete(memberId);
    }
    for (const memberId of memberIds) {
      if (openSessions.has(memberId)) continue;
      const id = `${memberId}/${Math.floor(time)}`;
      const session = { id, memberId, start: time, end: null, isOpen: true };
      sessions.push(session);
      openSessions.set(memberId, session);
    }
  }
  return sessions;
}
