import type { Habit, HabitCompletion } from '@covey/domain';
import { useDateFormatter, useLiveQuery, useToday } from '@covey/mobile/core';
import { MemberAvatar, useOptionalMember } from '@covey/mobile/member-ui';
import { ListCard, ListRow, Section, useOpenSheet } from '@covey/mobile/ui';
import { listRecentCompletions } from '@covey/storage';
import Check from 'lucide-react-native/icons/check';
import { HabitDaySheet } from './HabitDaySheet';

const RECENT_COMPLETION_COUNT = 5;

interface CompletionRowProps {
  habit: Habit;
  completion: HabitCompletion;
}

function CompletionRow({ habit, completion }: CompletionRowProps): React.JSX.Element {
  const { date, completedAt, memberId } = completion;
  const openSheet = useOpenSheet();
  const member = useOptionalMember(memberId);
  const { formatDay, formatTime } = useDateFormatter();
  const dayText = formatDay(date, useToday());

  return (
    <ListRow
      title={completedAt === null ? dayText : `${dayText}, ${formatTime(completedAt)}`}
      value={member?.name}
      icon={member === null ? Check : undefined}
      leading={member && <MemberAvatar member={member} size={32} />}
      onPress={() => openSheet(<HabitDaySheet habit={habit} date={date} />)}
    />
  );
}

export function RecentCompletions({ habit }: { habit: Habit }): React.JSX.Element | null {
  const completions = useLiveQuery(listRecentCompletions, habit.id, RECENT_COMPLETION_COUNT);
  if (completions.length === 0) return null;

  return (
    <Section title="Recent">
      <ListCard>
        {completions.map((completion) => (
          <CompletionRow key={completion.id} habit={habit} completion={completion} />
        ))}
      </ListCard>
    </Section>
  );
}
