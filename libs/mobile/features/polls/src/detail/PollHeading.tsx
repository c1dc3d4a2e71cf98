import type { Poll } from '@covey/domain';
import { Badge, Row, Stack, Text } from '@covey/mobile/ui';
import { PollStatusBadge } from '../PollStatusBadge';

const MAX_HEADLINE_LENGTH = 80;

export function PollHeading({ poll, now }: { poll: Poll; now: Date }): React.JSX.Element {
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
