import { useAppNavigation, useDeviceSetting, useIsFeatureEnabled } from '@covey/mobile/core';
import { BackupRow } from '@covey/mobile/features/backup';
import { HabitsTile } from '@covey/mobile/features/habits';
import { NotesTile } from '@covey/mobile/features/notes';
import { PollsTile } from '@covey/mobile/features/polls';
import { SleepTile } from '@covey/mobile/features/sleep';
import { SyncRow } from '@covey/mobile/features/sync';
import { ListCard, ListRow, Row, Screen, ScrollContent, Section } from '@covey/mobile/ui';
import Import from 'lucide-react-native/icons/import';
import Settings from 'lucide-react-native/icons/settings';

export function MoreScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const areHabitsEnabled = useIsFeatureEnabled('habits');
  const isSleepEnabled = useIsFeatureEnabled('sleep');
  const arePollsEnabled = useIsFeatureEnabled('polls');
  const [isSyncFeatureEnabled] = useDeviceSetting('isSyncFeatureEnabled');

  return (
    <Screen title="More">
      <ScrollContent>
        <Row gap="sm" align="stretch" isWrapping>
          <NotesTile />
          {areHabitsEnabled && <HabitsTile />}
          {isSleepEnabled && <SleepTile />}
          {arePollsEnabled && <PollsTile />}
        </Row>
        <Section title="Your data">
          <ListCard>
            {isSyncFeatureEnabled && <SyncRow />}
            <BackupRow />
            <ListRow
              title="Import from another app"
              icon={Import}
              hasChevron
              onPress={() => navigation.navigate('Import')}
            />
            <ListRow
              title="Settings"
              icon={Settings}
              hasChevron
              onPress={() => navigation.navigate('Settings')}
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
