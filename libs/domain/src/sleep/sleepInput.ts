import { isAfter } from 'date-fns/isAfter';
import { z } from 'zod';
import { idSchema, MAX_MESSAGE_LENGTH, timestampSchema } from '../records';
import { createOptionalTextSchema, ValidationError } from '../validation';
import { getSleepDurationMs, type SleepInterval } from './sleepDuration';
import { suggestSleepInterval } from './suggestSleepInterval';

export const MAX_SLEEP_NOTE_LENGTH = MAX_MESSAGE_LENGTH;
export const MAX_SLEEP_QUALITY = 5;
const DEFAULT_SLEEP_QUALITY = 3;

export const sleepLogInputSchema = z
  .object({
    start: timestampSchema,
    end: timestampSchema,
    quality: z.int('Choose a quality from 1 to 5.').min(1).max(MAX_SLEEP_QUALITY),
    memberId: idSchema.nullable(),
    note: createOptionalTextSchema(MAX_SLEEP_NOTE_LENGTH),
  })
  .superRefine((log, context) => {
    if (getSleepDurationMs(log) !== null) return;
    const message =
      log.end > log.start
        ? 'One log can cover 24 hours at most. Check the dates.'
        : 'Waking up must come after falling asleep.';
    context.addIssue({ code: 'custom', path: ['end'], message });
  });

export type SleepLogInput = z.input<typeof sleepLogInputSchema>;

/** `recentLogs` is ordered newest first. */
export function buildNewSleepLogInput(
  recentLogs: readonly SleepInterval[],
  now: Date,
): SleepLogInput {
  return {
    ...suggestSleepInterval(recentLogs, now),
    quality: DEFAULT_SLEEP_QUALITY,
    memberId: null,
    note: null,
  };
}

export function assertSleepHasEnded(end: string, now: Date): void {
  if (isAfter(end, now)) throw new ValidationError('That time hasn’t happened yet.', 'end');
}
