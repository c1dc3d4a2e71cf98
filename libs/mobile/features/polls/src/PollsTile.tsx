import { formatNumber, useAppNavigation, useLiveQuery } from '@covey/mobile/core';
import { accentColors, FeatureTile, Text } from '@covey/mobile/ui';
import { getPoll, listOpenPollIds } from '@covey/storage';
import Vote from 'lucide-react-native/icons/vote';
import { usePollClock } from './usePollClock';

function PollQuestion({ pollId }: { pollId: string }): string | undefined {
  return useLiveQuery(getPoll, pollId)?.question;
}

export function PollsTile(): React.JSX.Element {
  const navigation = useAppNavigation();
  const pollIds = useLiveQuery(listOpenPollIds, usePollClock());
  const [firstPollId] = pollIds;

  return (
    <FeatureTile
      title="Polls"
      icon={Vote}
      color={accentColors.rose}
      caption={pollIds.length === 0 ? 'No open polls' : `${formatNumber(pollIds.length)} open`}
      onPress={() => navigation.navigate('Polls')}
    >
      <Text variant="bodySmall" numberOfLines={2}>
        {firstPollId === undefined ? (
          'Decide something together'
        ) : (
          <PollQuestion pollId={firstPollId} />
        )}
      </Text>
    </FeatureTile>
  );
}
