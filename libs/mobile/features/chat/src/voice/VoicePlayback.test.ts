import { randomUUID } from 'node:crypto';
import { createFakeVoicePlayer, VOICE_BYTES_PER_MS } from '@covey/dev/fakes/fakeVoice';
import { InMemoryFileSystem } from '@covey/dev/fakes/InMemoryFileSystem';
import { AttachmentStore } from '@covey/storage';
import { VoicePlayback } from './VoicePlayback';

const DURATION_MS = 1000;
const FIRST_NAME = `${randomUUID()}.m4a`;
const SECOND_NAME = `${randomUUID()}.m4a`;

let playback: VoicePlayback;

beforeEach(async () => {
  jest.useFakeTimers();
  const files = new InMemoryFileSystem();
  const attachments = new AttachmentStore(files, randomUUID);
  for (const name of [FIRST_NAME, SECOND_NAME]) {
    await attachments.writeChunk(name, 0, new Uint8Array(DURATION_MS * VOICE_BYTES_PER_MS), true);
  }
  playback = new VoicePlayback(createFakeVoicePlayer(files), attachments);
});

afterEach(() => jest.useRealTimers());

it('keeps the position while paused', async () => {
  await playback.togglePlayback(FIRST_NAME);
  jest.advanceTimersByTime(300);

  await playback.togglePlayback(FIRST_NAME);
  jest.advanceTimersByTime(300);

  expect(playback.getState(FIRST_NAME)).toMatchObject({ positionMs: 300, isPaused: true });
});

it('stops one attachment when another starts', async () => {
  await playback.togglePlayback(FIRST_NAME);

  await playback.togglePlayback(SECOND_NAME);

  expect(playback.getState(FIRST_NAME)).toBeNull();
  expect(playback.getState(SECOND_NAME)).toMatchObject({ positionMs: 0, isPaused: false });
});

it('refuses to play during a recording', async () => {
  playback.acquireRecordingLock();

  await expect(playback.togglePlayback(FIRST_NAME)).rejects.toThrow('Finish your recording first.');
});

it('clears the state at the end of the file', async () => {
  await playback.togglePlayback(FIRST_NAME);

  jest.advanceTimersByTime(DURATION_MS);

  expect(playback.getState(FIRST_NAME)).toBeNull();
});

it('clears the state when the player fails to start', async () => {
  const missingName = `${randomUUID()}.m4a`;

  await expect(playback.togglePlayback(missingName)).rejects.toThrow('No file exists');
  expect(playback.getState(missingName)).toBeNull();
});
