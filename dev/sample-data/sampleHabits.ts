import { getHabitCompletionId, getLocalDate, type Habit } from '@covey/domain';
import { getMainMemberId, type MainMemberName } from './sampleMembers';
import { MINUTES_PER_DAY, type SampleWriter } from './SampleWriter';

interface SampleHabit extends Pick<Habit, 'name' | 'color'> {
  /** Empty means daily. */
  days: number[];
  assignedNames: MainMemberName[];
  streakLength: number;
  isDoneToday: boolean;
}

const COMPLETION_MINUTES_AGO = 355;

const HABITS: SampleHabit[] = [
  {
    name: 'Morning meds',
    color: '#0ea5e9',
    days: [],
    assignedNames: [],
    streakLength: 21,
    isDoneToday: true,
  },
  {
    name: 'Walk outside',
    color: '#10b981',
    days: [1, 2, 3, 4, 5],
    assignedNames: ['Atlas', 'Wren'],
    streakLength: 4,
    isDoneToday: false,
  },
  {
    name: 'Evening check-in',
    color: '#8b5cf6',
    days: [],
    assignedNames: [],
    streakLength: 9,
    isDoneToday: false,
  },
  {
    name: 'Water the plants',
    color: '#f59e0b',
    days: [0],
    assignedNames: ['Bee'],
    streakLength: 6,
    isDoneToday: false,
  },
];

function addCompletions(
  writer: SampleWriter,
  habitId: string,
  habit: SampleHabit,
  dayCount: number,
): void {
  const names: MainMemberName[] =
    habit.assignedNames.length > 0 ? habit.assignedNames : ['Wren', 'Juno', 'Atlas'];
  let scheduledDayIndex = 0;
  for (let daysAgo = habit.isDoneToday ? 0 : 1; daysAgo < dayCount; daysAgo++) {
    const day = new Date(writer.getTimestamp(daysAgo * MINUTES_PER_DAY));
    if (habit.days.length > 0 && !habit.days.includes(day.getDay())) continue;

    const isInStreak = scheduledDayIndex < habit.streakLength;
    const isDone = isInStreak || (scheduledDayIndex > habit.streakLength && writer.pickBoolean(88));
    scheduledDayIndex++;
    if (!isDone) continue;

    const date = getLocalDate(day);
    const memberId = getMainMemberId(daysAgo === 0 ? 'Atlas' : writer.pickItem(names));
    const id = getHabitCompletionId(habitId, date, memberId);
    const minutesAgo =
      daysAgo * MINUTES_PER_DAY +
      COMPLETION_MINUTES_AGO -
      (daysAgo === 0 ? 0 : writer.pickInteger(0, 45));
    writer.addRecord('HabitCompletion', minutesAgo, {
      id,
      habitId,
      date,
      memberId,
      completedAt: writer.getTimestamp(minutesAgo),
    });
  }
}

export function addHabits(writer: SampleWriter, dayCount: number): void {
  for (const [index, habit] of HABITS.entries()) {
    const { name, color, days, assignedNames } = habit;
    const { id } = writer.addRecord('Habit', dayCount * MINUTES_PER_DAY - index, {
      name,
      color,
      schedule: { type: days.length === 0 ? 'daily' : 'weekdays', days },
      assignedMemberIds: assignedNames.map(getMainMemberId),
    });
    addCompletions(writer, id, habit, dayCount);
  }
}
