import { formatVoiceDuration, MAX_VOICE_DURATION_SEC } from '@covey/domain';
import { useWakeLock } from '@covey/mobile/core';
import {
  accentColors,
  ColorDot,
  createStyles,
  IconButton,
  radius,
  Row,
  spacing,
  Text,
  type PressHandler,
} from '@covey/mobile/ui';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useSyncExternalStore } from 'react';
import { useVoicePlayback } from './VoicePlaybackProvider';
import type { VoiceRecording } from './VoiceRecording';
import { Waveform } from './Waveform';

/** Until then, a second tap on the record button's position cannot send an empty recording. */
const MIN_DURATION_SEC = 1;
const COUNTDOWN_START_SEC = 30;

interface RecordingBarProps {
  recording: VoiceRecording;
  onCancel: PressHandler;
  onStop: PressHandler;
  onSend: PressHandler;
}

export function RecordingBar({
  recording,
  onCancel,
  onStop,
  onSend,
}: RecordingBarProps): React.JSX.Element {
  const styles = useStyles();
  const playback = useVoicePlayback();
  const { elapsedSec, recentLevels } = useSyncExternalStore(
    recording.subscribeToChanges,
    recording.getState,
  );
  useWakeLock();
  useEffect(() => playback.acquireRecordingLock(), [playback]);

  const isTooShort = elapsedSec < MIN_DURATION_SEC;
  const remainingSec = MAX_VOICE_DURATION_SEC - elapsedSec;
  const timeText =
    remainingSec <= COUNTDOWN_START_SEC
      ? `${formatVoiceDuration(remainingSec)} left`
      : formatVoiceDuration(elapsedSec);

  return (
    <Row gap="sm">
      <IconButton icon={Trash2} label="Cancel recording" onPress={onCancel} />
      <Row
        isFlexible
        gap="sm"
        accessible
        role="timer"
        aria-label={`Recording, ${timeText}`}
        style={styles.meter}
      >
        <ColorDot color={accentColors.rose} />
        <Text variant="bodySmall" weight="semibold" maxFontSizeMultiplier={1.3} style={styles.time}>
          {timeText}
        </Text>
        <Waveform levels={recentLevels} filledFraction={1} />
      </Row>
      <IconButton
        icon={CircleStop}
        label="Stop recording"
        isDisabled={isTooShort}
        onPress={onStop}
      />
      <IconButton
        icon={ArrowUp}
        label="Send"
        variant="primary"
        isDisabled={isTooShort}
        onPress={onSend}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meter: {
    minHeight: 44,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
