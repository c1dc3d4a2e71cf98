import type { Channel } from '@covey/domain';
import { useAppNavigation } from '@covey/mobile/core';
import {
  BackButton,
  createStyles,
  IconButton,
  Row,
  size,
  spacing,
  Stack,
  Text,
} from '@covey/mobile/ui';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useChannelAudience } from '../channels/useChannelAudience';

export function ThreadHeader({ channel }: { channel: Channel }): React.JSX.Element {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const audience = useChannelAudience(channel);
  const routeParams = { channelId: channel.id };

  return (
    <Row gap="sm" style={styles.header}>
      <BackButton hasLabel={false} />
      <Stack isFlexible style={styles.title}>
        <Text role="heading" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {channel.name}
        </Text>
        <Text variant="caption" tone="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {audience}
        </Text>
      </Stack>
      <IconButton
        icon={Search}
        label="Search this channel"
        onPress={() => navigation.navigate('Search', routeParams)}
      />
      <IconButton
        icon={Settings2}
        label="Edit channel"
        onPress={() => navigation.navigate('ChannelForm', routeParams)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    minHeight: size.row,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    borderBottomWidth: size.hairline,
    borderColor: colors.border,
  },
  title: { marginLeft: -spacing.sm },
}));
