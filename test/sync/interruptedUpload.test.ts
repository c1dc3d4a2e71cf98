import { randomBytes } from 'node:crypto';
import { countPendingChanges } from '@covey/storage';
import { startRelayProcess } from '../relay/startRelayProcess';
import { createTestDatabase } from '../relay/testDatabase';
import { waitUntil } from '../relay/waitUntil';
import { TestClock } from '../storage/createTestStore';
import { createNodeTransport } from './createNodeTransport';
import { copyMembership, getRecordsByKey, runCycles } from './createTestGroup';
import { createTestDevice } from './TestDevice';

jest.setTimeout(120_000);

const AVATAR = randomBytes(1024 * 1024);

let database;
let relay;
let uploader;

function createDevice() {
  return createTestDevice(createNodeTransport(), new TestClock(new Date().toISOString()));
}

/** Runs `interrupt` concurrently with the fifth append. Resolves to the avatar's name once offline. */
async function runInterruptedUpload(interrupt) {
  for (let index = 0; index < 30; index++) {
    uploader.createRecord('Note', { body: randomBytes(25_000).toString('hex') });
  }
  const avatarPath = await uploader.addAttachment(AVATAR);
  uploader.createRecord('Member', { name: 'Atlas', avatarPath });

  let appendCount = 0;
  let interruption;
  uploader.relayTransport.httpClient.interceptors.request.use(async (request) => {
    await interruption;
    if (request.method === 'post' && ++appendCount === 5) interruption = interrupt();
    return request;
  });
  uploader.service.start();
  await uploader.service.enableSync(relay.url);
  await waitUntil(() => uploader.getStatus().name === 'offline');
  await interruption;
  return avatarPath;
}

/** Waits for the upload to finish, then syncs a new device from the relay. */
async function downloadAfterRecovery() {
  await waitUntil(() => uploader.getStatus().name === 'idle');
  uploader.service.stop();
  const downloader = await createDevice();
  await copyMembership(uploader, downloader);
  await runCycles(downloader, uploader);
  return downloader;
}

beforeEach(async () => {
  database = await createTestDatabase();
  relay = await startRelayProcess({ databaseUrl: database.url });
  uploader = await createDevice();
});

afterEach(async () => {
  uploader.service.stop();
  await relay.stop();
  await database.drop();
});

it('loses nothing when the relay is killed during an upload', async () => {
  const avatarPath = await runInterruptedUpload(() => relay.kill());
  expect(countPendingChanges(uploader.store)).toBeGreaterThan(0);

  relay = await startRelayProcess({ databaseUrl: database.url, port: relay.port });
  // The backoff may have grown long while the process started.
  uploader.service.restartEngine();

  const downloader = await downloadAfterRecovery();
  expect(getRecordsByKey(downloader)).toEqual(getRecordsByKey(uploader));
  expect(await downloader.readAttachment(avatarPath)).toBe(AVATAR.toString('base64'));
});

it('loses nothing when PostgreSQL terminates its connections during an upload', async () => {
  const avatarPath = await runInterruptedUpload(() => database.refuseConnections());
  expect(countPendingChanges(uploader.store)).toBeGreaterThan(0);

  await database.allowConnections();

  const downloader = await downloadAfterRecovery();
  expect(getRecordsByKey(downloader)).toEqual(getRecordsByKey(uploader));
  expect(await downloader.readAttachment(avatarPath)).toBe(AVATAR.toString('base64'));
});
