import { hasReaction, type Channel, type Message } from '@covey/domain';
import { MemberStrip } from '@covey/mobile/member-ui';
import {
  createStyles,
  EmojiPickerSheet,
  Icon,
  radius,
  Row,
  size,
  Stack,
  Text,
  Touchable,
  useCloseSheet,
  useOpenSheet,
} from '@covey/mobile/ui';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { useState } from 'react';
import { getSpeakerScope } from '../channels/getSpeakerScope';
import { useToggleReaction } from './useToggleReaction';

const QUICK_EMOJIS = ['👍', '💜', '😂', '🫂', '🙏'];

interface ReactionPickerProps {
  message: Message;
  channel: Channel;
  initialMemberId: string | null;
}

/** Part of a sheet, which it closes once an emoji is chosen. */
export function ReactionPicker({
  message,
  channel,
  initialMemberId,
}: ReactionPickerProps): React.JSX.Element {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const toggleReaction = useToggleReaction(channel, message.id);
  const [memberId, setMemberId] = useState(initialMemberId);

  const selectEmoji = (emoji: string): void => void toggleReaction(emoji, memberId);
  const openEmojiPicker = (): void =>
    closeSheet(() => openSheet(<EmojiPickerSheet onSelect={selectEmoji} />));

  return (
    <Stack gap="sm">
      <MemberStrip
        {...getSpeakerScope(channel)}
        isLabelVisible
        label="Reacting as"
        selectedId={memberId}
        onChange={setMemberId}
      />
      <Row gap="xs" justify="space-between">
        {QUICK_EMOJIS.map((emoji) => {
          const isChecked =
            memberId !== null && hasReaction(message.reactions, { emoji, memberId });
          return (
            <Touchable
              key={emoji}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => closeSheet(() => selectEmoji(emoji))}
              style={[styles.option, isChecked && styles.checkedOption]}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </Touchable>
          );
        })}
        <Touchable
          role="button"
          aria-label="More emoji"
          onPress={openEmojiPicker}
          style={styles.option}
        >
          <Icon icon={SmilePlus} size={22} />
        </Touchable>
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexShrink: 1,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  checkedOption: { borderColor: colors.brand, backgroundColor: colors.brandContainer },
  emoji: { fontSize: 24, lineHeight: 32 },
}));
