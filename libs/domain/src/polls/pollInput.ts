import { isAfter } from 'date-fns/isAfter';
import { z } from 'zod';
import { MAX_TITLE_LENGTH, timestampSchema, type Poll } from '../records';
import { createRequiredTextSchema, createTextSchema, ValidationError } from '../validation';

export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 10;
export const MAX_POLL_OPTION_LENGTH = 100;

function getOptionError(labels: readonly string[], label: string, index: number): string | null {
  if (label !== '') {
    const isDuplicate = labels.indexOf(label) < index;
    return isDuplicate ? 'This option is already in the list.' : null;
  }
  const nonBlankCount = labels.filter((otherLabel) => otherLabel !== '').length;
  const isRequired = nonBlankCount < MIN_POLL_OPTION_COUNT && index < MIN_POLL_OPTION_COUNT;
  return isRequired ? 'Enter an option.' : null;
}

/** Blank options are dropped as long as two others remain. */
const optionsSchema = z
  .array(z.object({ label: createTextSchema(MAX_POLL_OPTION_LENGTH) }))
  .min(MIN_POLL_OPTION_COUNT, `A poll needs at least ${MIN_POLL_OPTION_COUNT} options.`)
  .max(MAX_POLL_OPTION_COUNT, `A poll can have ${MAX_POLL_OPTION_COUNT} options at most.`)
  .superRefine((options, context) => {
    const labels = options.map(({ label }) => label.toLowerCase());
    for (const [index, label] of labels.entries()) {
      const message = getOptionError(labels, label, index);
      if (message !== null) context.addIssue({ code: 'custom', path: [index, 'label'], message });
    }
  })
  .transform((options) => options.filter(({ label }) => label !== ''));

export const pollInputSchema = z.object({
  question: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a question.'),
  options: optionsSchema,
  multi: z.boolean(),
  anonymous: z.boolean(),
  expiresAt: timestampSchema.nullable(),
});

export type PollInput = z.input<typeof pollInputSchema>;

export function buildNewPollInput(): PollInput {
  return {
    question: '',
    options: [{ label: '' }, { label: '' }],
    multi: false,
    anonymous: false,
    expiresAt: null,
  };
}

export function buildPollInput({
  question,
  options,
  multi,
  anonymous,
  expiresAt,
}: Poll): PollInput {
  return {
    question,
    options: options.map(({ label }) => ({ label })),
    multi,
    anonymous,
    expiresAt,
  };
}

export function assertPollExpiryIsFuture(expiresAt: string | null, now: Date): void {
  if (expiresAt !== null && !isAfter(expiresAt, now)) {
    throw new ValidationError('That time has already passed. Choose a later one.', 'expiresAt');
  }
}
