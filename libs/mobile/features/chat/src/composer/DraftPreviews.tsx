import { ATTACHMENT_LABELS, type Attachment } from '@covey/domain';
import { useLiveQuery } from '@covey/mobile/core';
import { useMember } from '@covey/mobile/member-ui';
import { createStyles, IconButton, radius, Row, spacing, Stack, Text } from '@covey/mobile/ui';
import { getMessageQuote } from '@covey/storage';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GifImage } from '../gifs/GifImage';
import { AttachmentImage } from '../images/AttachmentImage';
import { QuotedMessage } from '../message/QuotedMessage';
import { useThread } from '../thread/ThreadContext';
import { VoiceMessagePlayer } from '../voice/VoiceMessagePlayer';

interface RemovableProps {
  onRemove: () => void;
}

function RemovablePreview({
  removeLabel,
  onRemove,
  children,
}: PropsWithChildren<RemovableProps & { removeLabel: string }>): React.JSX.Element {
  return (
    <Row gap="sm" style={useStyles().preview}>
      <Stack isFlexible>{children}</Stack>
      <IconButton icon={X} label={removeLabel} variant="plain" onPress={onRemove} />
    </Row>
  );
}

export function DraftAuthorNotice({ memberId }: { memberId: string }): React.JSX.Element {
  const styles = useStyles();
  const { name } = useMember(memberId);

  return (
    <Text variant="caption" weight="semibold" tone="brand" style={styles.preview}>
      {name} started this and didn’t send it.
    </Text>
  );
}

export function DraftReplyPreview({
  messageId,
  onRemove,
}: RemovableProps & { messageId: string }): React.JSX.Element {
  const quote = useLiveQuery(getMessageQuote, useThread().channel.id, messageId);

  return (
    <RemovablePreview removeLabel="Cancel reply" onRemove={onRemove}>
      <QuotedMessage quote={quote} namePrefix="Replying to " />
    </RemovablePreview>
  );
}

export function DraftAttachmentPreview({
  attachment,
  onRemove,
}: RemovableProps & { attachment: Attachment }): React.JSX.Element {
  const styles = useStyles();

  return (
    <RemovablePreview
      removeLabel={`Remove attachment: ${ATTACHMENT_LABELS[attachment.kind]}`}
      onRemove={onRemove}
    >
      {attachment.kind === 'voice' ? (
        <VoiceMessagePlayer attachment={attachment} />
      ) : (
        <View style={styles.thumbnail}>
          {attachment.kind === 'gif' ? (
            <GifImage url={attachment.url} />
          ) : (
            <AttachmentImage name={attachment.path} />
          )}
        </View>
      )}
    </RemovablePreview>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { paddingLeft: spacing.xs, paddingTop: spacing.xs },
  thumbnail: {
    width: 128,
    height: 96,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
