import type { RecordReader } from '@covey/storage';
import { WarningCounter } from '../report/WarningCounter';
import { IMPORT_FORMAT_NAMES, type ImportSource } from '../source/ImportSource';
import type { IdScope } from '../source/RecordIdMap';
import type { SourceData, SourceNote } from '../source/SourceData';
import { MemberResolver } from './MemberResolver';

/** What the user decides in the preview. */
export interface ImportChoices {
  /** Whether a member who was already imported from another app reuses that record. */
  combinesMatchedMembers: boolean;
  endsStaleSessions: boolean;
  includesEncryptedMessages: boolean;
}

export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  combinesMatchedMembers: true,
  endsStaleSessions: false,
  includesEncryptedMessages: false,
};

/** The sessions that an old file leaves open, and the time at which they would end. */
export interface StaleFront {
  memberNames: string[];
  endTime: number;
}

function findLastActivityTime(data: SourceData, now: number): number | null {
  let lastTime = 0;
  const includeTime = (time: number | null = null): void => {
    if (time !== null && time <= now) lastTime = Math.max(lastTime, time);
  };
  for (const { start, end, isOpen } of data.sessions ?? []) {
    includeTime(start);
    if (!isOpen) includeTime(end);
  }
  for (const rows of [data.comments, data.messages, data.notes]) {
    for (const { time } of rows ?? []) includeTime(time);
  }
  return lastTime === 0 ? null : Math.floor(lastTime);
}

/** The state of one pass over a source. */
export class NormalizerContext {
  readonly data: SourceData;
  readonly formatName: string;
  readonly warnings: WarningCounter;
  readonly members: MemberResolver;
  readonly lastActivityTime: number | null;
  /** Notes that preserve text which no field of another record can hold. */
  readonly overflowNotes: SourceNote[] = [];
  staleFront: StaleFront | null = null;

  constructor(
    readonly source: ImportSource,
    readonly choices: ImportChoices,
    readonly reader: RecordReader,
    readonly now: number,
  ) {
    this.data = source.data;
    this.formatName = IMPORT_FORMAT_NAMES[source.format];
    this.warnings = new WarningCounter(source.parserWarnings);
    this.members = new MemberResolver(source, reader, choices.combinesMatchedMembers);
    this.lastActivityTime = findLastActivityTime(source.data, now);
  }

  getRecordId(scope: IdScope, sourceId: string): string {
    return this.source.recordIds.getRecordId(scope, sourceId);
  }

  /** Returns the first row of each id, and counts the others. */
  dropDuplicates<Row extends { id: string }>(rows: readonly Row[] = []): Row[] {
    const seenIds = new Set<string>();
    const uniqueRows = rows.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
    this.warnings.addWarning('duplicateRow', rows.length - uniqueRows.length);
    return uniqueRows;
  }
}
