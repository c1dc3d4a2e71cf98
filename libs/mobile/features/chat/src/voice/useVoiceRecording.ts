import type { Attachment } from '@covey/domain';
import { useAppNavigation, useAppSession, useDeviceServices } from '@covey/mobile/core';
import { getErrorMessage, useAction, useEnsurePermission, useShowSnackbar } from '@covey/mobile/ui';
import { useRef, useState } from 'react';
import { useInterruptionEffect } from './useInterruptionEffect';
import { useVoicePlayback } from './VoicePlaybackProvider';
import { INITIAL_RECORDING_STATE, VoiceRecording, type RecordingState } from './VoiceRecording';

export interface VoiceRecordingControls {
  /** Null while nothing is being recorded. */
  recordingState: RecordingState | null;
  startRecording: () => void;
  /** Resolves to the saved recording, or to null if there is none or saving failed. */
  stopRecording: () => Promise<Attachment | null>;
}

/** `onAutomaticStop` receives a recording that the duration limit or an interruption has ended. */
export function useVoiceRecording(
  onAutomaticStop: (attachment: Attachment) => void,
): VoiceRecordingControls {
  const navigation = useAppNavigation();
  const { voiceRecorder } = useDeviceServices();
  const { attachments } = useAppSession();
  const playback = useVoicePlayback();
  const ensurePermission = useEnsurePermission();
  const showSnackbar = useShowSnackbar();
  const recordingRef = useRef<VoiceRecording | null>(null);
  const [recordingState, setRecordingState] = useState<RecordingState | null>(null);

  const setRecording = (recording: VoiceRecording | null): void => {
    recordingRef.current = recording;
    setRecordingState(recording && INITIAL_RECORDING_STATE);
  };

  const stopRecording = async (): Promise<Attachment | null> => {
    const recording = recordingRef.current;
    if (recording === null) return null;
    setRecording(null);
    return recording.saveAttachment().catch((error: unknown) => {
      showSnackbar({ message: getErrorMessage(error, 'Couldn’t save the recording.') });
      return null;
    });
  };

  const stopAutomatically = async (message: string): Promise<void> => {
    const attachment = await stopRecording();
    if (attachment === null) return;
    onAutomaticStop(attachment);
    showSnackbar({ message });
  };
  useInterruptionEffect(() => void stopAutomatically('Recording stopped and kept as a draft'));

  const [startRecording] = useAction(async () => {
    await playback.stopPlayback();
    if (!(await ensurePermission('microphone')) || !navigation.isFocused()) return;
    const recording = new VoiceRecording(voiceRecorder, attachments);
    setRecording(recording);
    try {
      await recording.startRecording({
        onProgress: setRecordingState,
        onLimitReached: () =>
          void stopAutomatically('Recording stopped at 5 minutes, the longest it can be'),
      });
    } catch (error) {
      setRecording(null);
      throw error;
    }
  }, 'Couldn’t start recording. Another app may be using the microphone.');

  return { recordingState, startRecording, stopRecording };
}
