import type { Attachment } from '@covey/domain';
import { useAppNavigation } from '@covey/mobile/core';
import { spacing, Touchable } from '@covey/mobile/ui';
import { StyleSheet, View } from 'react-native';
import { GifImage } from '../gifs/GifImage';
import { AttachmentImage } from '../images/AttachmentImage';
import { VoiceMessagePlayer } from '../voice/VoiceMessagePlayer';
import { useIsAttachmentMissing } from './useIsAttachmentMissing';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

interface MessageAttachmentProps {
  messageId: string;
  attachment: Attachment;
  onOpenActions: () => void;
}

export function MessageAttachment({
  messageId,
  attachment,
  onOpenActions,
}: MessageAttachmentProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const isImageMissing = useIsAttachmentMissing(
    attachment.kind === 'image' ? attachment.path : null,
  );

  if (attachment.kind === 'voice') {
    return (
      <View style={styles.voice}>
        <VoiceMessagePlayer attachment={attachment} onOpenActions={onOpenActions} />
      </View>
    );
  }
  if (attachment.kind === 'gif') {
    return (
      <Touchable
        role="button"
        onPress={onOpenActions}
        onLongPress={onOpenActions}
        style={styles.gif}
      >
        <GifImage url={attachment.url} />
      </Touchable>
    );
  }

  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, attachment.aspectRatio ?? DEFAULT_ASPECT_RATIO),
  );
  const openViewer = (): void => navigation.navigate('ImageViewer', { messageId });
  return (
    <Touchable
      role="button"
      onPress={isImageMissing ? onOpenActions : openViewer}
      onLongPress={onOpenActions}
      style={{ aspectRatio }}
    >
      <AttachmentImage name={attachment.path} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  voice: { padding: spacing.xs, paddingLeft: spacing.sm },
  gif: { aspectRatio: DEFAULT_ASPECT_RATIO },
});
