import '@covey/test/native/mockNativeLibraries';
import { soundListeners, soundModule } from '@covey/test/native/soundModule';
import { voicePlayer } from './voicePlayer';

const listener = { onProgress: jest.fn(), onEnd: jest.fn() };

it('reports the position in milliseconds', async () => {
  await voicePlayer.startPlayback('/attachments/voice.m4a', listener);
  soundListeners.get('playback')!({ currentPosition: 1200 });

  expect(listener.onProgress).toHaveBeenCalledWith(1200);
});

it('reports the end of the file', async () => {
  await voicePlayer.startPlayback('/attachments/voice.m4a', listener);
  soundListeners.get('playbackEnd')!({ currentPosition: 3000 });

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

it('removes its listeners when stopped', async () => {
  await voicePlayer.startPlayback('/attachments/voice.m4a', listener);
  await voicePlayer.stopPlayback();

  expect(soundListeners.size).toBe(0);
});

it('refuses a URL, which the library would download', async () => {
  await expect(voicePlayer.startPlayback('https://example.org/a.m4a', listener)).rejects.toThrow(
    'path must be absolute',
  );

  expect(soundModule.startPlayer).not.toHaveBeenCalled();
});
