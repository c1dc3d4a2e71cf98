import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createAsyncMock } from './createAsyncMock';

type SoundListener = (event: { currentPosition: number; currentMetering?: number }) => void;

/** The native object holds one listener of each kind. */
export const soundListeners = new Map<'record' | 'playback' | 'playbackEnd', SoundListener>();

export const soundModule = {
  startRecorder: createAsyncMock((path: string) => {
    if (!existsSync(dirname(path))) throw new Error("Directory doesn't exist");
    return pathToFileURL(path).href;
  }),
  stopRecorder: createAsyncMock(() => 'recorder already stopped'),
  startPlayer: createAsyncMock((path: string) => path),
  pausePlayer: createAsyncMock(() => 'Player paused'),
  resumePlayer: createAsyncMock(() => 'Player resumed'),
  stopPlayer: createAsyncMock(() => 'Player stopped'),
  addRecordBackListener: (listener: SoundListener) => soundListeners.set('record', listener),
  addPlayBackListener: (listener: SoundListener) => soundListeners.set('playback', listener),
  addPlaybackEndListener: (listener: SoundListener) => soundListeners.set('playbackEnd', listener),
  removeRecordBackListener: () => soundListeners.delete('record'),
  removePlayBackListener: () => soundListeners.delete('playback'),
  removePlaybackEndListener: () => soundListeners.delete('playbackEnd'),
};
