import {
  addLocalDays,
  buildNewSleepLogInput,
  getLocalDate,
  getRecordFields,
  parseLocalDate,
  SLEEP_AVERAGE_DAY_COUNT,
  summarizeSleep,
  type SleepInterval,
  type SleepLog,
  type SleepLogInput,
  type SleepSummary,
} from '@covey/domain';
import { findPage, type Page, type PageRequest } from '../queries';
import type { RecordReader } from '../records';

/** Returns the logs of the days that the average covers and of the day before, newest first. */
function listRecentSleepLogs(reader: RecordReader, today: string): SleepLog[] {
  const windowStart = parseLocalDate(addLocalDays(today, -SLEEP_AVERAGE_DAY_COUNT));
  return reader.findRecords('SleepLog', {
    where: { end: { gte: windowStart.getTime() } },
    orderBy: { end: 'desc' },
  });
}

export function listSleepLogs(reader: RecordReader, request: PageRequest): Page<SleepLog> {
  return findPage(reader, 'SleepLog', { timeColumn: 'end' }, request);
}

export function getSleepSummary(reader: RecordReader, today: string): SleepSummary {
  return summarizeSleep(listRecentSleepLogs(reader, today), today);
}

/** Returns the values that the form opens with: the log's, or else those suggested for a new log. */
export function getSleepLogInput(
  reader: RecordReader,
  sleepLogId: string | undefined,
  now: Date,
): SleepLogInput {
  const sleepLog = sleepLogId === undefined ? null : reader.getRecord('SleepLog', sleepLogId);
  if (sleepLog === null) {
    return buildNewSleepLogInput(listRecentSleepLogs(reader, getLocalDate(now)), now);
  }
  return getRecordFields<'SleepLog'>(sleepLog);
}

/** Returns a log other than `excludedId` that overlaps the interval, or null. */
export function findOverlappingSleepLog(
  reader: RecordReader,
  { start, end }: SleepInterval,
  excludedId?: string,
): SleepLog | null {
  const where = {
    id: { not: excludedId },
    start: { lt: Date.parse(end) },
    end: { gt: Date.parse(start) },
  };
  return reader.findRecords('SleepLog', { where, orderBy: { end: 'desc' }, limit: 1 })[0] ?? null;
}
