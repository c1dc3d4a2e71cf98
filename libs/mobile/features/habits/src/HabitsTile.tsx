import { formatCount, useAppNavigation, useLiveQuery, useToday } from '@covey/mobile/core';
import { accentColors, FeatureTile, ProgressBar, Text } from '@covey/mobile/ui';
import { calculateHabitProgress, listDailyHabits, type HabitProgress } from '@covey/storage';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { SegmentBar } from './list/SegmentBar';

const MAX_SEGMENT_COUNT = 8;

function DailyProgressBar({ dueCount, doneCount }: HabitProgress): React.JSX.Element {
  if (dueCount > MAX_SEGMENT_COUNT) {
    return <ProgressBar fraction={doneCount / dueCount} color={accentColors.emerald} />;
  }
  const segments = Array.from({ length: dueCount }, (_, index) => index < doneCount);
  return <SegmentBar segments={segments} color={accentColors.emerald} height={8} />;
}

function formatCaption(habitCount: number, { dueCount, doneCount }: HabitProgress): string {
  if (dueCount > 0) return `${doneCount} of ${dueCount} done today`;
  return habitCount > 0 ? formatCount(habitCount, 'habit') : 'No habits yet';
}

export function HabitsTile(): React.JSX.Element {
  const navigation = useAppNavigation();
  const habits = useLiveQuery(listDailyHabits, useToday());
  const progress = calculateHabitProgress(habits);

  return (
    <FeatureTile
      title="Habits"
      icon={CircleCheck}
      color={accentColors.emerald}
      caption={formatCaption(habits.length, progress)}
      onPress={() => navigation.navigate('Habits')}
    >
      {progress.dueCount > 0 ? (
        <DailyProgressBar {...progress} />
      ) : (
        <Text variant="bodySmall">
          {habits.length > 0 ? 'Nothing due today' : 'Build a routine together'}
        </Text>
      )}
    </FeatureTile>
  );
}
