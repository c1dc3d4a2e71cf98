import { useAppNavigation, useLiveQuery, useToday } from '@covey/mobile/core';
import {
  EmptyState,
  IconButton,
  ListCardItem,
  Screen,
  SectionHeading,
  SectionList,
  spacing,
} from '@covey/mobile/ui';
import { calculateHabitProgress, listDailyHabits, type DailyHabit } from '@covey/storage';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { StyleSheet } from 'react-native';
import { DailyProgressCard } from './DailyProgressCard';
import { HabitRow } from './HabitRow';

function HabitList({ habits }: { habits: DailyHabit[] }): React.JSX.Element {
  return (
    <SectionList
      items={habits}
      ListHeaderComponent={<DailyProgressCard {...calculateHabitProgress(habits)} />}
      ListHeaderComponentStyle={styles.header}
      getSectionKey={({ isDue }) => (isDue ? 'Today' : 'Other days')}
      renderHeading={(title, sectionHabits) => (
        <SectionHeading title={title} detail={sectionHabits.length} />
      )}
      renderRow={(habit, position) => (
        <ListCardItem {...position} dividerInset="checkbox">
          <HabitRow habit={habit} />
        </ListCardItem>
      )}
    />
  );
}

export function HabitsScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const habits = useLiveQuery(listDailyHabits, useToday());
  const openHabitForm = (): void => navigation.navigate('HabitForm');

  return (
    <Screen
      title="Habits"
      titleActions={
        <IconButton icon={Plus} label="New habit" variant="primary" onPress={openHabitForm} />
      }
    >
      {habits.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          sideIcons={[Sprout, GlassWater]}
          title="No habits yet"
          message="Check things off together, and see who did what and when."
          action={{ label: 'Add a habit', icon: Plus, onPress: openHabitForm }}
        />
      ) : (
        <HabitList habits={habits} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
