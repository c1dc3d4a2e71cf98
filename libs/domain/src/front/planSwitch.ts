import type { FieldsOf, FrontSession } from '../records';
import { ValidationError } from '../validation';
import { assertFrontTimeIsPast, type SwitchRequest } from './frontInputs';
import { getValidSessionEnd } from './openSessionRules';

interface SwitchPlan {
  endedSessions: Pick<FrontSession, 'id' | 'end'>[];
  newSessions: FieldsOf<'FrontSession'>[];
}

/** Whether the same members would be fronting after the switch as before it. */
export function isRedundantSwitch(
  fronterIds: readonly string[],
  { memberIds, isCofront }: Pick<SwitchRequest, 'memberIds' | 'isCofront'>,
): boolean {
  const addsFronter = memberIds.some((id) => !fronterIds.includes(id));
  const removesFronter = !isCofront && fronterIds.some((id) => !memberIds.includes(id));
  return !addsFronter && !removesFronter;
}

/** Returns the user-facing reason why a switch cannot end `openSessions` at `start`, or null. */
export function findSwitchStartConflict(
  openSessions: readonly FrontSession[],
  { start, isCofront }: SwitchRequest,
): string | null {
  if (start === null || isCofront || openSessions.every((session) => session.start < start))
    return null;
  return 'Choose a time after the last switch. For anything earlier, add a past session.';
}

/** Returns the writes that record a switch. Throws a `ValidationError` for an impossible start. */
export function planSwitch(
  openSessions: readonly FrontSession[],
  request: SwitchRequest,
  now: Date,
): SwitchPlan {
  const fronterIds = openSessions.map(({ memberId }) => memberId);
  if (isRedundantSwitch(fronterIds, request)) return { endedSessions: [], newSessions: [] };

  const start = request.start ?? now.toISOString();
  const sessionsToEnd = request.isCofront ? [] : openSessions;
  assertFrontTimeIsPast(start, 'start', now);
  const startConflict = findSwitchStartConflict(openSessions, request);
  if (startConflict !== null) throw new ValidationError(startConflict, 'start');

  const remainingIds = request.isCofront ? fronterIds : [];
  const addedIds = [...new Set(request.memberIds)].filter((id) => !remainingIds.includes(id));
  return {
    endedSessions: sessionsToEnd.map((session) => ({
      id: session.id,
      end: getValidSessionEnd(session, start),
    })),
    newSessions: addedIds.map((memberId, index) => ({
      memberId,
      start,
      end: null,
      isCofront: index > 0 || remainingIds.length > 0,
      note: index === 0 ? request.note : null,
    })),
  };
}
