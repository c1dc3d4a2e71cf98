import { createRequiredContext, useAppSession, useDeviceServices } from '@covey/mobile/core';
import { useState, type PropsWithChildren } from 'react';
import { useInterruptionEffect } from './useInterruptionEffect';
import { VoicePlayback } from './VoicePlayback';

const [VoicePlaybackContext, useVoicePlayback] =
  createRequiredContext<VoicePlayback>('VoicePlaybackContext');

export { useVoicePlayback };

export function VoicePlaybackProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { voicePlayer } = useDeviceServices();
  const { attachments } = useAppSession();
  const [playback] = useState(() => new VoicePlayback(voicePlayer, attachments));
  useInterruptionEffect(() => void playback.stopPlayback());

  return <VoicePlaybackContext value={playback}>{children}</VoicePlaybackContext>;
}
