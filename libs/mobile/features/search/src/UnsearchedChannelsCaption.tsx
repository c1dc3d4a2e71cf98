import { formatCount, useLiveQuery } from '@covey/mobile/core';
import { Icon, Row, Text } from '@covey/mobile/ui';
import { countUnsearchedChannels } from '@covey/storage';
import Lock from 'lucide-react-native/icons/lock';

/** Reports the excluded channels, so that no results does not imply that no message exists. */
export function UnsearchedChannelsCaption(): React.JSX.Element | null {
  const channelCount = useLiveQuery(countUnsearchedChannels);

  if (channelCount === 0) return null;
  return (
    <Row gap="sm" justify="center">
      <Icon icon={Lock} size={14} tone="textSecondary" />
      <Text variant="caption" tone="textSecondary">
        {`Left out: ${formatCount(channelCount, 'channel')} that no fronter belongs to.`}
      </Text>
    </Row>
  );
}
