import type { VoiceRecorder } from '@covey/mobile/core';
import Sound, { type AudioSet } from 'react-native-nitro-sound';
import { getParentDirectory } from './filePaths';
import { fileSystem } from './fileSystem';

// Both platforms default to AAC in an MPEG-4 container. Five minutes at this bit rate are 2.4 MB.
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

// The library meters from -160 to 0 dBFS, and a quiet room is near this value.
const SILENCE_DECIBELS = -55;

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export const voiceRecorder: VoiceRecorder = {
  async startRecording(path, onProgress) {
    await fileSystem.createDirectory(getParentDirectory(path));
    Sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress({ elapsedMs: currentPosition, level: convertDecibelsToLevel(currentMetering) }),
    );
    const isMeteringEnabled = true;
    await Sound.startRecorder(path, AUDIO_SETTINGS, isMeteringEnabled);
  },

  async stopRecording() {
    Sound.removeRecordBackListener();
    await Sound.stopRecorder();
  },
};
