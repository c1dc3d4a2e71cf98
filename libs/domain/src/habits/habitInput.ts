import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod';
import {
  colorSchema,
  getPresetColor,
  idSchema,
  MAX_NAME_LENGTH,
  type HabitSchedule,
} from '../records';
import { createRequiredTextSchema } from '../validation';

function normalizeSchedule({ type, days }: HabitSchedule): HabitSchedule {
  const distinctDays = [...new Set(days)].sort((first, second) => first - second);
  const isDaily = type === 'daily' || distinctDays.length === daysInWeek;
  return isDaily ? { type: 'daily', days: [] } : { type, days: distinctDays };
}

const scheduleSchema = z
  .object({ type: z.enum(['daily', 'weekdays']), days: z.array(z.int().min(0).max(6)) })
  .refine(({ type, days }) => type === 'daily' || days.length > 0, 'Choose at least one day.')
  .transform(normalizeSchedule);

export const habitInputSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
  schedule: scheduleSchema,
  assignedMemberIds: z.array(idSchema),
  color: colorSchema,
});

export type HabitInput = z.input<typeof habitInputSchema>;

export function buildNewHabitInput(existingHabitCount: number): HabitInput {
  return {
    name: '',
    schedule: { type: 'daily', days: [] },
    assignedMemberIds: [],
    color: getPresetColor(existingHabitCount),
  };
}
