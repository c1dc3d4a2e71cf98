import {
  DEFAULT_CHANNEL_ID,
  getLocalDate,
  getMessagePreview,
  getPresetColor,
  getTextExcerpt,
  isMessageDraftSendable,
} from '@covey/domain';
import { useAppNavigation, useDateFormatter, useLiveQuery, useToday } from '@covey/mobile/core';
import { useOptionalMember } from '@covey/mobile/member-ui';
import {
  accentColors,
  IconTile,
  Row,
  spacing,
  Stack,
  Text,
  Touchable,
  useColorTones,
  type IconTileProps,
} from '@covey/mobile/ui';
import { getMessageDraft, type ChannelSummary } from '@covey/storage';
import Hash from 'lucide-react-native/icons/hash';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet } from 'react-native';
import { useChannelAudience } from './useChannelAudience';

/** Leaves room for the message after a long name. */
const MAX_PREFIX_LENGTH = 20;

function getChannelTile({ id, memberIds, isVisible }: ChannelSummary): IconTileProps {
  if (id === DEFAULT_CHANNEL_ID) return { icon: MessagesSquare, color: accentColors.violet };
  const color = getPresetColor(parseInt(id.slice(-4), 16));
  return { icon: memberIds.length === 0 ? Hash : UsersRound, color: isVisible ? color : undefined };
}

function usePreviewLine(channel: ChannelSummary): {
  prefix?: string;
  color?: string;
  text: string;
} {
  const { id, isVisible, lastMessage } = channel;
  const audience = useChannelAudience(channel);
  const draft = useLiveQuery(getMessageDraft, id);
  const author = useOptionalMember(lastMessage?.authorMemberId ?? null);

  if (!isVisible) return { text: `Only for ${audience}` };
  if (draft !== null && isMessageDraftSendable(draft)) {
    return { prefix: 'Draft', color: accentColors.rose, text: getMessagePreview(draft) };
  }
  return {
    prefix: author?.name,
    color: author?.color,
    text: lastMessage?.preview ?? 'No messages yet',
  };
}

export function ChannelRow({ channel }: { channel: ChannelSummary }): React.JSX.Element {
  const navigation = useAppNavigation();
  const today = useToday();
  const { formatDay, formatTime } = useDateFormatter();
  const { prefix, color, text } = usePreviewLine(channel);
  const prefixColor = useColorTones(color).text;
  const sentAt = channel.lastMessage && new Date(channel.lastMessage.createdAt);

  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('ChatThread', { channelId: channel.id })}
      onLongPress={() => navigation.navigate('ChannelForm', { channelId: channel.id })}
      style={styles.row}
    >
      <IconTile {...getChannelTile(channel)} size={40} />
      <Stack isFlexible>
        <Row gap="sm">
          <Text weight="semibold" numberOfLines={1} style={styles.name}>
            {channel.name}
          </Text>
          {sentAt && (
            <Text variant="caption" tone="textSecondary" maxFontSizeMultiplier={1.3}>
              {getLocalDate(sentAt) === today ? formatTime(sentAt) : formatDay(sentAt, today)}
            </Text>
          )}
        </Row>
        <Text variant="bodySmall" tone="textSecondary" numberOfLines={2}>
          {prefix !== undefined && (
            <Text
              variant="bodySmall"
              weight="medium"
              color={prefixColor}
            >{`${getTextExcerpt(prefix, MAX_PREFIX_LENGTH)}: `}</Text>
          )}
          {text}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
});
