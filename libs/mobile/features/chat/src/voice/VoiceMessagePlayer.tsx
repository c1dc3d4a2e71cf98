import { buildWaveform, formatVoiceDuration, type Attachment } from '@covey/domain';
import {
  IconButton,
  radius,
  Row,
  size,
  spacing,
  Text,
  Touchable,
  useAction,
} from '@covey/mobile/ui';
import { millisecondsInSecond } from 'date-fns/constants';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAttachmentMissing } from '../message/useIsAttachmentMissing';
import { useVoicePlayback } from './VoicePlaybackProvider';
import { Waveform } from './Waveform';

interface VoiceMessagePlayerProps {
  attachment: Extract<Attachment, { kind: 'voice' }>;
  /** Makes the waveform a button. */
  onOpenActions?: () => void;
}

export function VoiceMessagePlayer({
  attachment: { path, durationSec, waveform },
  onOpenActions,
}: VoiceMessagePlayerProps): React.JSX.Element {
  const playback = useVoicePlayback();
  const isMissing = useIsAttachmentMissing(path);
  const state = useSyncExternalStore(playback.subscribeToChanges, () => playback.getState(path));
  const [togglePlayback] = useAction(
    () => playback.togglePlayback(path),
    'Couldn’t play this voice message.',
  );
  const isPlaying = state?.isPaused === false;
  const positionSec = (state?.positionMs ?? 0) / millisecondsInSecond;

  // Otherwise a deleted message would keep playing with no control on screen.
  useEffect(
    () => () => {
      if (playback.getState(path) !== null) void playback.stopPlayback();
    },
    [playback, path],
  );

  const track = (
    <>
      {isMissing ? (
        <Text variant="caption" style={styles.missingText}>
          Not on this device yet
        </Text>
      ) : (
        <Waveform
          levels={buildWaveform(waveform)}
          filledFraction={positionSec / Math.max(1, durationSec)}
        />
      )}
      <Text variant="caption" style={styles.time}>
        {formatVoiceDuration(state === null ? durationSec : positionSec)}
      </Text>
    </>
  );

  return (
    <Row>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause voice message' : 'Play voice message'}
        variant="primary"
        isDisabled={isMissing}
        onPress={togglePlayback}
      />
      {onOpenActions === undefined ? (
        <View style={styles.track}>{track}</View>
      ) : (
        <Touchable
          role="button"
          aria-label={`Options for voice message, ${formatVoiceDuration(durationSec)}`}
          onPress={onOpenActions}
          onLongPress={onOpenActions}
          style={styles.track}
        >
          {track}
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  missingText: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
