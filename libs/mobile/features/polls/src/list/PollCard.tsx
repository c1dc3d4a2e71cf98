import { isPollClosed } from '@covey/domain';
import { useAppNavigation, useLiveQuery } from '@covey/mobile/core';
import { Badge, Card, Icon, Row, Stack, Text } from '@covey/mobile/ui';
import { getPollWithResults } from '@covey/storage';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { PollStatusBadge } from '../PollStatusBadge';
import { formatOutcome, formatVoterCount } from '../pollText';

export function PollCard({ pollId, now }: { pollId: string; now: Date }): React.JSX.Element | null {
  const navigation = useAppNavigation();
  const poll = useLiveQuery(getPollWithResults, pollId);
  if (poll === null) return null;
  const outcome = isPollClosed(poll, now) ? formatOutcome(poll.results) : null;

  return (
    <Card onPress={() => navigation.navigate('PollDetail', { pollId })}>
      <Row gap="sm">
        <Stack isFlexible gap="sm">
          <Text weight="semibold" numberOfLines={3}>
            {poll.question}
          </Text>
          {outcome !== null && (
            <Row gap="sm">
              <Icon icon={Trophy} size={16} tone="brand" />
              <Text variant="bodySmall" weight="medium" tone="brand" numberOfLines={2}>
                {outcome}
              </Text>
            </Row>
          )}
          <Row gap="xs" isWrapping>
            <PollStatusBadge poll={poll} now={now} />
            <Badge label={formatVoterCount(poll.results)} />
            {poll.anonymous && <Badge label="Anonymous" />}
          </Row>
        </Stack>
        <Icon icon={ChevronRight} size={18} tone="textSecondary" />
      </Row>
    </Card>
  );
}
