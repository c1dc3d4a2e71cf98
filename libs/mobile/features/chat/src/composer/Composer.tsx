import { ATTACHMENT_LABELS, isMessageDraftSendable, type Attachment } from '@covey/domain';
import { MemberStrip } from '@covey/mobile/member-ui';
import {
  createStyles,
  DOUBLE_TAP_INTERVAL_MS,
  IconButton,
  Row,
  size,
  spacing,
  Stack,
  useShowSnackbar,
  type TextInputProps,
} from '@covey/mobile/ui';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getSpeakerScope } from '../channels/getSpeakerScope';
import { useThread } from '../thread/ThreadContext';
import { RecordingBar } from '../voice/RecordingBar';
import { useVoiceRecording } from '../voice/useVoiceRecording';
import { AttachButton } from './AttachButton';
import { CharacterCounter } from './CharacterCounter';
import { ComposerInput } from './ComposerInput';
import { DraftAttachmentPreview, DraftAuthorNotice, DraftReplyPreview } from './DraftPreviews';
import type { DraftEditor } from './useMessageDraft';

interface ComposerProps {
  editor: DraftEditor;
  inputRef: TextInputProps['ref'];
}

export function Composer({
  editor: { draft, speakerId, previousAuthorId, selectSpeaker, updateDraft, getDraft, sendDraft },
  inputRef,
}: ComposerProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showSnackbar = useShowSnackbar();
  const { channel } = useThread();
  const lastSendTimeRef = useRef(0);

  const addAttachment = (attachment: Attachment): void => updateDraft({ attachment });
  const { activeRecording, startRecording, stopRecording } = useVoiceRecording(addAttachment);

  const discardAttachment = (attachment: Attachment): void => {
    updateDraft({ attachment: null });
    const undoDiscard = (): void => addAttachment(getDraft().attachment ?? attachment);
    showSnackbar({
      message: `${ATTACHMENT_LABELS[attachment.kind]} discarded`,
      action: { label: 'Undo', onPress: undoDiscard },
    });
  };
  const sendMessage = (): void => {
    lastSendTimeRef.current = Date.now();
    void sendDraft();
  };
  const sendAttachment = (attachment: Attachment): void => {
    addAttachment(attachment);
    sendMessage();
  };
  const finishRecording = async (
    handleRecording: (attachment: Attachment) => void,
  ): Promise<void> => {
    const attachment = await stopRecording();
    if (attachment !== null) handleRecording(attachment);
  };
  // The record button replaces Send, so it receives the second tap of a double tap.
  const handleRecordPress = (): void => {
    if (Math.abs(Date.now() - lastSendTimeRef.current) > DOUBLE_TAP_INTERVAL_MS) startRecording();
  };

  const { text, replyToId, attachment } = draft;
  return (
    <Stack
      gap="xs"
      style={[styles.composer, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {/* Shrinks when the keyboard leaves little height, so that the input and Send stay visible. */}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        style={styles.options}
        contentContainerStyle={styles.optionsContent}
      >
        {previousAuthorId !== null && <DraftAuthorNotice memberId={previousAuthorId} />}
        {replyToId !== null && (
          <DraftReplyPreview
            messageId={replyToId}
            onRemove={() => updateDraft({ replyToId: null })}
          />
        )}
        {attachment && (
          <DraftAttachmentPreview
            attachment={attachment}
            onRemove={() => discardAttachment(attachment)}
          />
        )}
        <View style={styles.speakers}>
          <MemberStrip
            {...getSpeakerScope(channel)}
            isLabelVisible
            label="Speaking as"
            selectedId={speakerId}
            onChange={selectSpeaker}
          />
        </View>
      </ScrollView>
      <CharacterCounter text={text} />
      {activeRecording === null ? (
        <Row gap="sm" align="flex-end">
          <View style={styles.button}>
            <AttachButton isDisabled={attachment !== null} onAttach={addAttachment} />
          </View>
          <ComposerInput
            ref={inputRef}
            value={text}
            onChangeText={(newText) => updateDraft({ text: newText })}
          />
          <View style={styles.button}>
            {isMessageDraftSendable(draft) ? (
              <IconButton icon={ArrowUp} label="Send" variant="primary" onPress={sendMessage} />
            ) : (
              <IconButton icon={Mic} label="Record a voice message" onPress={handleRecordPress} />
            )}
          </View>
        </Row>
      ) : (
        <RecordingBar
          recording={activeRecording}
          onCancel={() => finishRecording(discardAttachment)}
          onStop={() => finishRecording(addAttachment)}
          onSend={() => finishRecording(sendAttachment)}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    borderTopWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  options: { flexGrow: 0 },
  optionsContent: { gap: spacing.xs },
  speakers: { paddingLeft: spacing.xs },
  button: { paddingBottom: 2 },
}));
