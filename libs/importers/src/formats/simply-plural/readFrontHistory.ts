import { z } from 'zod';
import { listRows, readObject, type JsonObject } from '../../parsing/jsonValues';
import { iterateValidRows, readRows } from '../../parsing/readRows';
import {
  optionalFlag,
  optionalText,
  optionalTime,
  readText,
  requiredText,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourceComment, SourceData, SourceSession } from '../../source/SourceData';

const historySchema = z.object({
  _id: requiredText,
  member: requiredText,
  live: optionalFlag,
  startTime: optionalTime,
  endTime: optionalTime,
  customStatus: optionalText,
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

function convertHistoryRow(row: z.output<typeof historySchema>): SourceSession {
  return {
    id: row._id,
    memberId: row.member,
    start: row.startTime,
    end: row.endTime,
    isOpen: row.live,
    note: row.customStatus,
  };
}

function readComments(file: JsonObject, warnings: WarningCounter): SourceComment[] {
  const legacyRows = listRows(file.frontHistory)
    .map(readObject)
    .filter(({ comments }) => comments !== undefined)
    .flatMap(({ _id, comments }) =>
      readRows(comments, commentSchema, warnings).map((row) => ({
        ...row,
        documentId: readText(_id),
      })),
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
  // The migration that added `live` left the outdated `fronters` collection in place.
  const isMigrated = listRows(file.frontHistory).some((row) => 'live' in readObject(row));
  return {
    sessions: [
      ...Array.from(
        iterateValidRows(file.frontHistory, historySchema, warnings),
        convertHistoryRow,
      ),
      ...(isMigrated ? [] : readRows(file.fronters, legacyFronterSchema, warnings)),
    ],
    comments: readComments(file, warnings),
  };
}
