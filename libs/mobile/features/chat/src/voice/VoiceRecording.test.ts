import { randomUUID } from 'node:crypto';
import { createFakeVoiceRecorder } from '@covey/dev/fakes/fakeVoice';
import { InMemoryFileSystem } from '@covey/dev/fakes/InMemoryFileSystem';
import { AttachmentStore } from '@covey/storage';
import { VoiceRecording } from './VoiceRecording';

function createRecording() {
  const files = new InMemoryFileSystem();
  const attachments = new AttachmentStore(files, randomUUID);
  const recorder = createFakeVoiceRecorder(files);
  const onLimitReached = jest.fn();
  return { files, recorder, onLimitReached, recording: new VoiceRecording(recorder, attachments) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves the file as an attachment with its duration', async () => {
  const { files, onLimitReached, recording } = createRecording();
  await recording.startRecording(onLimitReached);
  jest.advanceTimersByTime(3000);

  const attachment = await recording.saveAttachment();

  const [file] = await files.listFiles(files.attachmentDirectory);
  expect(attachment).toMatchObject({ kind: 'voice', path: file!.name, durationSec: 3 });
});

it('reports the limit at 5 minutes and not before', async () => {
  const { onLimitReached, recording } = createRecording();
  await recording.startRecording(onLimitReached);

  jest.advanceTimersByTime(299_900);
  expect(onLimitReached).not.toHaveBeenCalled();
  jest.advanceTimersByTime(100);
  expect(onLimitReached).toHaveBeenCalledTimes(1);
});

it('caps durationSec at 300 when the recorder stops late', async () => {
  const { onLimitReached, recording } = createRecording();
  await recording.startRecording(onLimitReached);
  jest.advanceTimersByTime(302_000);

  expect(await recording.saveAttachment()).toMatchObject({ durationSec: 300 });
});

it('stops the recorder only after it has started', async () => {
  const { recorder, onLimitReached, recording } = createRecording();
  jest
    .spyOn(recorder, 'startRecording')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 500)));
  const stopSpy = jest.spyOn(recorder, 'stopRecording').mockReturnValue(new Promise(jest.fn()));
  void recording.startRecording(onLimitReached);

  void recording.saveAttachment();

  await jest.advanceTimersByTimeAsync(499);
  expect(stopSpy).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(stopSpy).toHaveBeenCalledTimes(1);
});

it('refuses a file over 10 MB', async () => {
  const { files, onLimitReached, recording } = createRecording();
  jest.spyOn(files, 'getFileSize').mockResolvedValue(10 * 1024 * 1024 + 1);
  await recording.startRecording(onLimitReached);

  await expect(recording.saveAttachment()).rejects.toThrow('over 10 MB');
});
