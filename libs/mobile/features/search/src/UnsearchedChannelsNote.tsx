import { formatCount, useLiveQuery } from '@covey/mobile/core';
import { Icon, Row, Text } from '@covey/mobile/ui';
import { countUnsearchedChannels } from '@covey/storage';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';

/** Keeps a reader from concluding that a message was never written. */
export function UnsearchedChannelsNote(): React.JSX.Element | null {
  const channelCount = useLiveQuery(countUnsearchedChannels);

  if (channelCount === 0) return null;
  return (
    <Row gap="sm" justify="center">
      <Icon icon={Lock} size={14} tone="textSecondary" />
      <Text variant="caption" tone="textSecondary" style={styles.text}>
        {`Left out: ${formatCount(channelCount, 'channel')} that no fronter belongs to.`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
