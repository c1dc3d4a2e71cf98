import type { Habit } from '@covey/domain';
import { useAppNavigation, useLiveQuery, type ScreenProps } from '@covey/mobile/core';
import {
  DeletedRecordScreen,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  Stack,
  Text,
  TextButton,
  useCommand,
  useGoBack,
} from '@covey/mobile/ui';
import { deleteRecord, getHabit } from '@covey/storage';
import Trash from 'lucide-react-native/icons/trash';
import { useHabitDescription } from '../useHabitDescription';
import { HabitCalendar } from './HabitCalendar';
import { HabitStatisticsCard } from './HabitStatisticsCard';
import { RecentCompletions } from './RecentCompletions';

function HabitDetail({ habit }: { habit: Habit }): React.JSX.Element {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const runCommand = useCommand();
  const description = useHabitDescription(habit);

  const openHabitForm = (): void => navigation.navigate('HabitForm', { habitId: habit.id });
  const deleteHabit = (): void => {
    const options = { undoMessage: 'Habit deleted' };
    if (runCommand((store) => deleteRecord(store, 'Habit', habit.id), options)) goBack();
  };

  return (
    <Screen navigationActions={<TextButton label="Edit" tone="text" onPress={openHabitForm} />}>
      <ScrollContent>
        <Stack gap="xs">
          <Text role="heading" variant="display">
            {habit.name}
          </Text>
          <Text variant="bodySmall" tone="textSecondary">
            {description}
          </Text>
        </Stack>
        <HabitStatisticsCard habit={habit} />
        <HabitCalendar habit={habit} />
        <RecentCompletions habit={habit} />
        <ListCard>
          <ListRow title="Delete habit" variant="destructive" icon={Trash} onPress={deleteHabit} />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

export function HabitDetailScreen({ route }: ScreenProps<'HabitDetail'>): React.JSX.Element {
  const habit = useLiveQuery(getHabit, route.params.habitId);
  if (habit === null) return <DeletedRecordScreen title="This habit was deleted" />;
  return <HabitDetail habit={habit} />;
}
