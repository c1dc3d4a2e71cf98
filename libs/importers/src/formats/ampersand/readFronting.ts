import { z } from 'zod';
import { joinParagraphs } from '../../parsing/collections';
import type { JsonObject } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import {
  optionalFlag,
  optionalText,
  optionalTime,
  rawValue,
  requiredText,
  sessionEnd,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourceComment, SourceData } from '../../source/SourceData';
import { isPlaceholderId } from './isPlaceholderId';

const FRONT_MATTER_PATTERN = /^---\r?\n([\s\S]*?)\r?\n---\s*/;
const STATUS_LINE_PATTERN = /^customStatus: (?:[>|]-?\s+)?(['"]?)(.*)\1$/m;

const entrySchema = z.object({
  uuid: requiredText,
  member: requiredText,
  startTime: optionalTime,
  endTime: sessionEnd,
  isMainFronter: optionalFlag,
  customStatus: optionalText,
  comment: optionalText,
  summary: optionalText,
  comments: rawValue,
  influencing: rawValue,
  presence: rawValue,
});

const commentSchema = z.object({ member: optionalText, comment: optionalText, date: optionalTime });

/** Removes the YAML markup around a summary's status. Other front matter stays as text. */
function unwrapSummary(summary: string | null): string | null {
  if (summary === null) return null;
  const [prefix = '', frontMatter] = FRONT_MATTER_PATTERN.exec(summary) ?? [];
  return joinParagraphs(
    frontMatter?.replace(STATUS_LINE_PATTERN, '$2'),
    summary.slice(prefix.length),
  );
}

/** Reads the comments of a fronting entry or a post. */
export function readComments(
  parent: { uuid: string; comments?: unknown },
  warnings: WarningCounter,
): Omit<SourceComment, 'sessionId'>[] {
  return readRows(parent.comments, commentSchema, warnings).map(({ member, comment, date }) => ({
    id: JSON.stringify([parent.uuid, member, date, comment]),
    authorId: member === null || isPlaceholderId(member) ? null : member,
    text: comment,
    time: date,
  }));
}

export function readFronting(
  database: JsonObject,
  warnings: WarningCounter,
): Pick<SourceData, 'sessions' | 'comments'> {
  // Of the sessions that start together, only the first is not a co-front.
  const entries = readRows(database.frontingEntries, entrySchema, warnings).sort(
    (first, second) => Number(second.isMainFronter) - Number(first.isMainFronter),
  );
  warnings.addWarning(
    'unsupportedData',
    entries.filter((row) => row.influencing ?? row.presence).length,
  );

  return {
    sessions: entries.map((row) => ({
      id: row.uuid,
      memberId: row.member,
      start: row.startTime,
      ...row.endTime,
      note: joinParagraphs(row.customStatus, row.comment, unwrapSummary(row.summary)),
    })),
    comments: entries.flatMap((row) =>
      readComments(row, warnings).map((comment) => ({ ...comment, sessionId: row.uuid })),
    ),
  };
}
