import { getPollClosingTime, isPollClosed, type Poll } from '@covey/domain';
import { useDateFormatter } from '@covey/mobile/core';
import { Text } from '@covey/mobile/ui';

export function PollDates({ poll, now }: { poll: Poll; now: Date }): React.JSX.Element {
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
