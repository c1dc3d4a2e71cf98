import '@covey/test/native/mockNativeLibraries';
import { soundListeners, soundModule } from '@covey/test/native/soundModule';
import { fileSystem } from './fileSystem';
import { voiceRecorder } from './voiceRecorder';

const path = `${fileSystem.temporaryDirectory}/voice.m4a`;

it('records to a plain path at 64 kbit/s with metering', async () => {
  await voiceRecorder.startRecording(path, jest.fn());

  expect(soundModule.startRecorder).toHaveBeenCalledWith(
    path,
    expect.objectContaining({ AudioEncodingBitRate: 64_000 }),
    true,
  );
});

it.each([
  [-160, 0],
  [-27.5, 0.5],
  [3, 1],
])('reports %d dBFS as level %d', async (decibels, expectedLevel) => {
  const onProgress = jest.fn();
  await voiceRecorder.startRecording(path, onProgress);
  soundListeners.get('record')!({ currentPosition: 500, currentMetering: decibels });

  expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 500, level: expectedLevel });
});

it('removes its listener even if stopping fails', async () => {
  await voiceRecorder.startRecording(path, jest.fn());
  soundModule.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  await expect(voiceRecorder.stopRecording()).rejects.toThrow('stop failed');
  expect(soundListeners.size).toBe(0);
});
