import { z } from 'zod';
import type { JsonObject } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import { StreamedCollection } from '../../parsing/StreamedCollection';
import {
  optionalText,
  optionalTime,
  rawValue,
  readFlag,
  requiredText,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourceComment, SourceData, SourceSession } from '../../source/SourceData';

const historySchema = z.object({
  _id: requiredText,
  member: optionalText,
  live: rawValue,
  startTime: optionalTime,
  endTime: optionalTime,
  customStatus: optionalText,
  comments: rawValue,
});

const legacyFronterSchema = z
  .object({ _id: requiredText, startTime: optionalTime })
  .transform(({ _id, startTime }): SourceSession => ({
    id: JSON.stringify([_id, startTime]),
    memberId: _id,
    start: startTime,
    end: null,
    isOpen: true,
  }));

const commentSchema = z.object({
  collection: optionalText,
  documentId: optionalText,
  text: optionalText,
  time: optionalTime,
});

interface HistoryRow extends Omit<SourceSession, 'memberId'> {
  memberId: string | null;
  hasLiveKey: boolean;
  legacyComments: unknown;
}

export const FRONT_HISTORY = new StreamedCollection(
  'frontHistory',
  historySchema,
  (row, { idPool }): HistoryRow => ({
    id: row._id,
    memberId: idPool.internString(row.member),
    start: row.startTime,
    end: row.endTime,
    isOpen: readFlag(row.live),
    note: row.customStatus,
    hasLiveKey: row.live !== undefined,
    legacyComments: row.comments,
  }),
);

function hasMember(row: HistoryRow): row is HistoryRow & SourceSession {
  return row.memberId !== null;
}

function readComments(
  file: JsonObject,
  history: HistoryRow[],
  warnings: WarningCounter,
): SourceComment[] {
  const legacyRows = history
    .filter(({ legacyComments }) => legacyComments !== undefined)
    .flatMap(({ id, legacyComments }) =>
      readRows(legacyComments, commentSchema, warnings).map((row) => ({ ...row, documentId: id })),
    );
  const rows = readRows(file.comments, commentSchema, warnings).map((row) =>
    row.collection === 'frontHistory' ? row : { ...row, documentId: null },
  );

  // The migration copied the legacy comments and dropped the fractions of their seconds.
  const commentsById = new Map<string, SourceComment>();
  for (const { documentId, text, time } of [...legacyRows, ...rows]) {
    const id = JSON.stringify([documentId, text, Math.floor((time ?? 0) / 1000)]);
    commentsById.set(id, { id, sessionId: documentId, text, time });
  }
  return [...commentsById.values()];
}

export function readFrontHistory(
  file: JsonObject,
  warnings: WarningCounter,
): Pick<SourceData, 'sessions' | 'comments'> {
  const history = FRONT_HISTORY.readRows(file.frontHistory, warnings);
  const sessions = history.filter(hasMember);
  warnings.addWarning('unreadableRow', history.length - sessions.length);
  // The migration that added `live` did not delete the outdated `fronters` collection.
  const legacySessions = history.some(({ hasLiveKey }) => hasLiveKey)
    ? []
    : readRows(file.fronters, legacyFronterSchema, warnings);
  return {
    sessions: [...sessions, ...legacySessions],
    comments: readComments(file, history, warnings),
  };
}
