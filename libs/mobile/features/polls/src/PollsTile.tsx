import { formatNumber, useAppNavigation, useLiveQuery } from '@covey/mobile/core';
import { accentColors, FeatureTile, Text } from '@covey/mobile/ui';
import { findFirstOpenPoll, listOpenPollIds } from '@covey/storage';
import Vote from 'lucide-react-native/icons/vote';
import { usePollClock } from './usePollClock';

export function PollsTile(): React.JSX.Element {
  const navigation = useAppNavigation();
  const now = usePollClock();
  const openPollCount = useLiveQuery(listOpenPollIds, now).length;
  const firstPoll = useLiveQuery(findFirstOpenPoll, now);

  return (
    <FeatureTile
      title="Polls"
      icon={Vote}
      color={accentColors.rose}
      caption={openPollCount === 0 ? 'No open polls' : `${formatNumber(openPollCount)} open`}
      onPress={() => navigation.navigate('Polls')}
    >
      <Text variant="bodySmall" numberOfLines={2}>
        {firstPoll?.question ?? 'Decide things together'}
      </Text>
    </FeatureTile>
  );
}
