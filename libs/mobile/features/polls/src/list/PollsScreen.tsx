import { useAppNavigation, useLiveQuery } from '@covey/mobile/core';
import { IconButton, Screen, SegmentedControl, spacing, VirtualList } from '@covey/mobile/ui';
import { listClosedPollIds, listOpenPollIds } from '@covey/storage';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePollClock } from '../usePollClock';
import { PollCard } from './PollCard';
import { PollsEmptyState, type PollTab } from './PollsEmptyState';

const TAB_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

export function PollsScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = usePollClock();
  const [tab, setTab] = useState<PollTab>('open');
  const pollIds = useLiveQuery(tab === 'open' ? listOpenPollIds : listClosedPollIds, now);

  const openPollForm = (): void => {
    setTab('open');
    navigation.navigate('PollForm');
  };

  return (
    <Screen
      title="Polls"
      titleActions={
        <IconButton icon={Plus} label="New poll" variant="primary" onPress={openPollForm} />
      }
      toolbar={
        <SegmentedControl
          label="Polls to show"
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {pollIds.length === 0 ? (
        <PollsEmptyState tab={tab} onCreatePoll={openPollForm} />
      ) : (
        <VirtualList
          key={tab}
          data={pollIds.map((id) => ({ id }))}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <PollCard pollId={item.id} now={now} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: spacing.sm } });
