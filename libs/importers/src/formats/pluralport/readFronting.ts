import { z } from 'zod';
import { groupItems, joinParagraphs } from '../../parsing/collections';
import { convertSwitches } from '../../parsing/convertSwitches';
import type { JsonObject } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import { StreamedCollection, type RowContext } from '../../parsing/StreamedCollection';
import {
  optionalText,
  optionalTime,
  rawList,
  requiredText,
  sessionEnd,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import { COVEY_APP_ID } from '../../source/appIds';
import type { SourceComment, SourceData, SourceSession } from '../../source/SourceData';
import { createExtensionSchema, recordSchema } from './sharedSchemas';

const assignmentSchema = z.object({
  member_id: requiredText,
  front_role: optionalText,
  note: optionalText,
});

const periodSchema = recordSchema.extend({
  started_at: optionalTime,
  ended_at: sessionEnd,
  status: optionalText,
  note: optionalText,
  assignments: rawList,
  extensions: createExtensionSchema(
    COVEY_APP_ID,
    z.object({ is_cofront: z.boolean().optional().catch(undefined) }),
  ),
});

const eventSchema = z.object({ at: optionalTime, note: optionalText, assignments: rawList });

const commentSchema = recordSchema.extend({
  front_period_id: optionalText,
  target_time: optionalTime,
  author_member_id: optionalText,
  body: optionalText,
});

/** The first session takes the period's id, so the period's comments attach to it. */
function convertPeriod(
  row: z.output<typeof periodSchema>,
  { warnings, idPool }: RowContext,
): SourceSession[] {
  if (row.assignments.length === 0) warnings.addWarning('unsupportedData');
  return readRows(row.assignments, assignmentSchema, warnings)
    .sort(
      (first, second) =>
        Number(second.front_role === 'primary') - Number(first.front_role === 'primary'),
    )
    .map((assignment, index) => ({
      id: index === 0 ? row.id : `${row.id}/${assignment.member_id}`,
      memberId: idPool.internString(assignment.member_id),
      start: row.started_at,
      end: row.ended_at.end,
      isOpen: row.ended_at.isOpen,
      isCofront: row.extensions.is_cofront,
      note: joinParagraphs(row.status, row.note, assignment.note),
    }));
}

export const FRONT_PERIODS = new StreamedCollection('front_periods', periodSchema, convertPeriod);

function findSessionIdAt(sessions: SourceSession[], time: number | null): string | null {
  if (time === null) return null;
  const session = sessions.find(
    ({ start, end, isOpen }) => start !== null && start <= time && (isOpen || time < (end ?? 0)),
  );
  return session?.id ?? null;
}

export function readFronting(
  file: JsonObject,
  warnings: WarningCounter,
): Pick<SourceData, 'sessions' | 'comments'> {
  const periodSessions = FRONT_PERIODS.readRows(file.front_periods, warnings).flat();
  // A file with both describes the same history twice.
  const events =
    periodSessions.length > 0 ? [] : readRows(file.front_events, eventSchema, warnings);
  const switches = events.map((row) => ({
    time: row.at,
    memberIds: readRows(row.assignments, assignmentSchema, warnings).map((link) => link.member_id),
  }));
  const eventSessions = convertSwitches(switches, warnings);
  const eventSessionsByStart = groupItems(eventSessions, ({ start }) => start);
  const sessions = [...periodSessions, ...eventSessions];

  const eventNotes = events
    .filter(({ note }) => note !== null)
    .map(({ at, note }): SourceComment => ({
      id: JSON.stringify([at, note]),
      sessionId: eventSessionsByStart.get(at)?.[0]?.id ?? findSessionIdAt(sessions, at),
      text: note,
      time: at,
    }));
  const comments = readRows(file.front_comments, commentSchema, warnings).map((row) => ({
    id: row.id,
    sessionId: row.front_period_id ?? findSessionIdAt(sessions, row.target_time),
    authorId: row.author_member_id,
    text: row.body,
    time: row.target_time ?? row.created_at,
  }));
  return { sessions, comments: [...eventNotes, ...comments] };
}
