import { getPollClosingTime, isPollClosed, type Poll } from '@covey/domain';
import { useDateFormatter } from '@covey/mobile/core';
import { Badge, Row, Stack, Text } from '@covey/mobile/ui';
import { PollStatusBadge } from '../PollStatusBadge';

const MAX_HEADLINE_LENGTH = 80;

interface PollTimeProps {
  poll: Poll;
  now: Date;
}

export function PollHeading({ poll, now }: PollTimeProps): React.JSX.Element {
  return (
    <Stack gap="sm">
      <Text
        role="heading"
        variant={poll.question.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
      >
        {poll.question}
      </Text>
      <Row gap="xs" isWrapping>
        <PollStatusBadge poll={poll} now={now} />
        <Badge label={poll.anonymous ? 'Anonymous' : 'Named'} />
        <Badge label={poll.multi ? 'Pick several' : 'Pick one'} />
      </Row>
    </Stack>
  );
}

export function PollDates({ poll, now }: PollTimeProps): React.JSX.Element {
  const { formatDayAndTime } = useDateFormatter();
  const closingTime = getPollClosingTime(poll);
  const closingLabel = isPollClosed(poll, now) ? 'Closed' : 'Closes';

  return (
    <Text variant="caption" tone="textSecondary">
      Asked: {formatDayAndTime(poll.createdAt, now)}
      {closingTime !== null && ` · ${closingLabel}: ${formatDayAndTime(closingTime, now)}`}
    </Text>
  );
}
