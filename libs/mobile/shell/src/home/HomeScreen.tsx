import { useAppNavigation, useIsFeatureEnabled, useLiveQuery } from '@covey/mobile/core';
import { UnreadSummariesCard } from '@covey/mobile/features/activity-summary';
import { BackupReminderCard } from '@covey/mobile/features/backup';
import { FrontCard, QuickSwitch } from '@covey/mobile/features/front';
import { TodayHabitsSection } from '@covey/mobile/features/habits';
import { RecentNotesSection } from '@covey/mobile/features/notes';
import { OpenPollsSection } from '@covey/mobile/features/polls';
import { SyncErrorNotice } from '@covey/mobile/features/sync';
import { IconButton, Screen, ScrollContent } from '@covey/mobile/ui';
import { getSystem } from '@covey/storage';
import Search from 'lucide-react-native/icons/search';

export function HomeScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const system = useLiveQuery(getSystem);
  const areHabitsEnabled = useIsFeatureEnabled('habits');
  const arePollsEnabled = useIsFeatureEnabled('polls');

  return (
    <Screen
      title={system.name || 'Home'}
      titleActions={
        <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
      }
    >
      <ScrollContent>
        <FrontCard />
        <QuickSwitch />
        <UnreadSummariesCard />
        <SyncErrorNotice />
        <BackupReminderCard />
        {areHabitsEnabled && <TodayHabitsSection />}
        {arePollsEnabled && <OpenPollsSection />}
        <RecentNotesSection />
      </ScrollContent>
    </Screen>
  );
}
