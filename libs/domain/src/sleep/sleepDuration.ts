import { millisecondsInHour } from 'date-fns/constants';
import type { SleepLog } from '../records';

const MAX_SLEEP_DURATION_MS = 24 * millisecondsInHour;

export type SleepInterval = Pick<SleepLog, 'start' | 'end'>;

/**
 * Returns the elapsed time, or null unless it is more than 0 and at most 24 hours. A stored log can
 * be out of range after a merge of two edits.
 */
export function getSleepDurationMs({ start, end }: SleepInterval): number | null {
  const durationMs = Date.parse(end) - Date.parse(start);
  return durationMs > 0 && durationMs <= MAX_SLEEP_DURATION_MS ? durationMs : null;
}
