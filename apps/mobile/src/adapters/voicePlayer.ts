import type { VoicePlayer } from '@covey/mobile/core';
import Sound from 'react-native-nitro-sound';

export const voicePlayer: VoicePlayer = {
  async startPlayback(path, listener) {
    // startPlayer downloads any argument that starts with "http".
    if (!path.startsWith('/')) throw new TypeError(`path must be absolute, received ${path}`);
    // The library holds one listener of each kind, so these replace the previous file's.
    Sound.addPlayBackListener(({ currentPosition }) => listener.onProgress(currentPosition));
    Sound.addPlaybackEndListener(() => listener.onEnd());
    await Sound.startPlayer(path);
  },

  async pausePlayback() {
    await Sound.pausePlayer();
  },

  async resumePlayback() {
    await Sound.resumePlayer();
  },

  async stopPlayback() {
    Sound.removePlayBackListener();
    Sound.removePlaybackEndListener();
    await Sound.stopPlayer();
  },
};
