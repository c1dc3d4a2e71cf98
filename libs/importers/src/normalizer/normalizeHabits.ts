import { getHabitCompletionId, MAX_NAME_LENGTH } from '@covey/domain';
import { fitName } from './fitText';
import { formatOptionalTime, type ImportRecord } from './ImportRecord';
import { normalizeColor } from './normalizeColor';
import type { NormalizerContext } from './NormalizerContext';
import { resolveMemberships } from './resolveMemberships';

export function* normalizeHabits(context: NormalizerContext): Generator<ImportRecord> {
  for (const [index, habit] of context.dropDuplicates(context.data.habits).entries()) {
    const habitId = context.getRecordId('Habit', habit.id);
    yield {
      type: 'Habit',
      id: habitId,
      time: habit.time,
      fields: {
        name: fitName(context, habit.name, {
          maxLength: MAX_NAME_LENGTH,
          label: 'Habit name',
          rowId: habit.id,
        }),
        schedule: habit.schedule,
        assignedMemberIds: resolveMemberships(context, habit.memberIds),
        color: normalizeColor(habit.color, index, context.warnings),
      },
    };
    for (const { date, time, ...completion } of habit.completions) {
      const memberId = context.members.resolveOptionalId(completion.memberId);
      yield {
        type: 'HabitCompletion',
        id: getHabitCompletionId(habitId, date, memberId),
        time,
        fields: {
          habitId,
          date,
          memberId,
          completedAt: formatOptionalTime(completion.completedAt),
        },
      };
    }
  }
}
