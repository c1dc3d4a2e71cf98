import type { Attachment } from '@covey/domain';
import { useAppNavigation, useAppSession, useDeviceServices } from '@covey/mobile/core';
import { getErrorMessage, useAction, useEnsurePermission, useShowSnackbar } from '@covey/mobile/ui';
import { useRef, useState } from 'react';
import { useInterruptionEffect } from './useInterruptionEffect';
import { useVoicePlayback } from './VoicePlaybackProvider';
import { VoiceRecording } from './VoiceRecording';

interface VoiceRecordingControls {
  /** Stays set until the file is saved, so that no second recording can start before then. */
  activeRecording: VoiceRecording | null;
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
  const runningRecordingRef = useRef<VoiceRecording | null>(null);
  const [activeRecording, setActiveRecording] = useState<VoiceRecording | null>(null);

  const setRecording = (recording: VoiceRecording | null): void => {
    runningRecordingRef.current = recording;
    setActiveRecording(recording);
  };

  const stopRecording = async (): Promise<Attachment | null> => {
    const recording = runningRecordingRef.current;
    if (recording === null) return null;
    runningRecordingRef.current = null;
    try {
      return await recording.saveAttachment();
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error, 'Couldn’t save the recording.') });
      return null;
    } finally {
      setActiveRecording(null);
    }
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
      await recording.startRecording(
        () => void stopAutomatically('Recording stopped at 5 minutes, the longest it can be'),
      );
    } catch (error) {
      setRecording(null);
      throw error;
    }
  }, 'Couldn’t start recording. Another app may be using the microphone.');

  return { activeRecording, startRecording, stopRecording };
}
