import type { VoicePlayer, VoiceRecorder } from '@covey/mobile/core';
import type { FileSystem } from '@covey/storage';

const PROGRESS_INTERVAL_MS = 100;
/** 64 kbit/s, as on a phone. */
export const VOICE_BYTES_PER_MS = 8;

/** Uses no microphone. It reports a synthetic level and writes a silent file of realistic size. */
export function createFakeVoiceRecorder(files: FileSystem): VoiceRecorder {
  let finishRecording: (() => Promise<void>) | null = null;

  return {
    startRecording(path, onProgress) {
      const startTime = Date.now();
      const timer = setInterval(() => {
        const elapsedMs = Date.now() - startTime;
        onProgress({
          elapsedMs,
          level: Math.abs(Math.sin(elapsedMs / 170) * Math.cos(elapsedMs / 610)),
        });
      }, PROGRESS_INTERVAL_MS);
      finishRecording = () => {
        clearInterval(timer);
        finishRecording = null;
        return files.writeBytes(
          path,
          0,
          new Uint8Array((Date.now() - startTime) * VOICE_BYTES_PER_MS),
        );
      };
      return Promise.resolve();
    },
    async stopRecording() {
      await finishRecording?.();
    },
  };
}

/** Makes no sound. It reports progress for as long as a file of that size would play. */
export function createFakeVoicePlayer(files: FileSystem): VoicePlayer {
  let timer: ReturnType<typeof setInterval> | undefined;
  let isPaused = false;
  const setPaused = (value: boolean): Promise<void> => {
    isPaused = value;
    return Promise.resolve();
  };

  return {
    async startPlayback(path, listener) {
      const byteLength = await files.getFileSize(path);
      if (byteLength === null) throw new Error(`No file exists at path ${path}`);
      let positionMs = 0;
      isPaused = false;
      clearInterval(timer);
      timer = setInterval(() => {
        if (isPaused) return;
        positionMs += PROGRESS_INTERVAL_MS;
        listener.onProgress(positionMs);
        if (positionMs < byteLength / VOICE_BYTES_PER_MS) return;
        clearInterval(timer);
        listener.onEnd();
      }, PROGRESS_INTERVAL_MS);
    },
    pausePlayback: () => setPaused(true),
    resumePlayback: () => setPaused(false),
    stopPlayback() {
      clearInterval(timer);
      return Promise.resolve();
    },
  };
}
