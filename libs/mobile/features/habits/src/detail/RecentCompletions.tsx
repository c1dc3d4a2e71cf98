import type { Habit, HabitCompletion } from '@covey/domain';
import { useDateFormatter, useLiveQuery, useToday } from '@covey/mobile/core';
import { MemberAvatar, useOptionalMember } from '@covey/mobile/member-ui';
import { ListCard, ListRow, Section, useOpenSheet } from '@covey/mobile/ui';
import { listRecentCompletions } from '@covey/storage';
import Check from 'lucide-react-native/icons/check';
import { formatCompletionTime } from '../habitText';
import { HabitDaySheet } from './HabitDaySheet';

const RECENT_COMPLETION_COUNT = 5;

interface CompletionRowProps {
  habit: Habit;
  completion: HabitCompletion;
}

function CompletionRow({ habit, completion }: CompletionRowProps): React.JSX.Element {
  const { date, memberId } = completion;
  const openSheet = useOpenSheet();
  const member = useOptionalMember(memberId);
  const formatter = useDateFormatter();
  const dayText = formatter.formatDay(date, useToday());
  const timeText = formatCompletionTime(completion, formatter);

  return (
    <ListRow
      title={timeText === null ? dayText : `${dayText}, ${timeText}`}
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
