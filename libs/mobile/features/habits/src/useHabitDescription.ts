import type { Habit } from '@covey/domain';
import { formatList, useDateFormatter } from '@covey/mobile/core';
import { useMembers } from '@covey/mobile/member-ui';
import { formatSchedule } from './habitText';

/** "Daily · Everyone", "Weekdays · Atlas and Wren". */
export function useHabitDescription({ schedule, assignedMemberIds }: Habit): string {
  const formatter = useDateFormatter();
  const memberNames = useMembers(assignedMemberIds).map(({ name }) => name);
  const assignees = memberNames.length === 0 ? 'Everyone' : formatList(memberNames);
  return `${formatSchedule(schedule, formatter)} · ${assignees}`;
}
