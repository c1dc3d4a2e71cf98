import { countPendingChanges, getSyncState } from '@covey/storage';
import { advanceUntilSettled } from '@covey/test/sync/advanceUntilSettled';
import { createTestGroup } from '@covey/test/sync/createTestGroup';
import { millisecondsInHour } from 'date-fns/constants';
import { POLL_INTERVAL_WITH_SOCKET_MS, POLL_INTERVAL_WITHOUT_SOCKET_MS } from './SyncEngine';

const createGroup = () => advanceUntilSettled(createTestGroup());

/** Lets immediate work finish. No poll or retry is due this soon. */
const runImmediateWork = () => jest.advanceTimersByTimeAsync(50);

async function startServices(...devices) {
  for (const { service } of devices) service.start();
  await runImmediateWork();
}

async function countRequestsInNextHour({ relayTransport }) {
  const initialCount = relayTransport.requests.length;
  await jest.advanceTimersByTimeAsync(millisecondsInHour);
  return relayTransport.requests.length - initialCount;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('delivery', () => {
  it('delivers an edit at once through the socket', async () => {
    const { deviceA, deviceB } = await createGroup();
    await startServices(deviceA, deviceB);

    const note = deviceA.createRecord('Note');
    await runImmediateWork();

    expect(deviceB.store.findRecords('Note')).toEqual([note]);
    expect(deviceA.getStatus().name).toBe('idle');
  });

  it('delivers an edit by polling when the socket cannot open', async () => {
    const { deviceA, deviceB } = await createGroup();
    deviceB.relayTransport.isSocketBlocked = true;
    await startServices(deviceA, deviceB);

    const note = deviceA.createRecord('Note');
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_WITHOUT_SOCKET_MS);

    expect(deviceB.store.findRecords('Note')).toEqual([note]);
  });

  it('delivers an edit by polling when its socket event is lost', async () => {
    const { deviceA, deviceB } = await createGroup();
    await startServices(deviceA, deviceB);
    deviceB.relayTransport.isOffline = true;
    const note = deviceA.createRecord('Note');
    await runImmediateWork();

    deviceB.relayTransport.isOffline = false;
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_WITH_SOCKET_MS);

    expect(deviceB.store.findRecords('Note')).toEqual([note]);
  });

  it('has the status syncing while an edit waits for a slow relay', async () => {
    const { deviceA } = await createGroup();
    await startServices(deviceA);
    deviceA.relayTransport.interceptor = () => new Promise(() => undefined);

    deviceA.createRecord('Note');
    await runImmediateWork();

    expect(deviceA.getStatus().name).toBe('syncing');
  });

  it('records the time of the last completed cycle', async () => {
    const { deviceA } = await createGroup();
    deviceA.clock.setTime('2027-02-01T08:00:00.000Z');

    await startServices(deviceA);

    expect(getSyncState(deviceA.store).lastSyncedAt).toBe(Date.parse('2027-02-01T08:00:00.000Z'));
  });

  it('sends no request after stop, and keeps queueing', async () => {
    const { deviceA } = await createGroup();
    await startServices(deviceA);

    deviceA.service.stop();
    deviceA.createRecord('Note');

    expect(await countRequestsInNextHour(deviceA)).toBe(0);
    expect(deviceA.relayTransport.openSockets.size).toBe(0);
    expect(countPendingChanges(deviceA.store)).toBe(1);
  });

  it('does not read the database when a response arrives after stop', async () => {
    const { deviceA } = await createGroup();
    const getRow = jest.spyOn(deviceA.store.database.engine, 'getRow');
    deviceA.createRecord('Note');
    deviceA.relayTransport.runDuringNextAppend(() => {
      deviceA.service.stop();
      getRow.mockClear();
    });

    await startServices(deviceA);

    expect(getRow).not.toHaveBeenCalled();
  });
});

describe('outages', () => {
  it.each([
    { status: 429 },
    { status: 500 },
    { status: 503 },
    { status: 200, data: '<html>Sign in to Wi-Fi</html>' },
  ])('is offline after the response %j', async (response) => {
    const { deviceA } = await createGroup();
    deviceA.relayTransport.interceptor = () => response;

    await startServices(deviceA);

    expect(deviceA.getStatus()).toEqual({ name: 'offline' });
  });

  it('doubles the retry delay from 2 s up to 5 min', async () => {
    const { deviceA } = await createGroup();
    const requestTimes = [];
    deviceA.relayTransport.isSocketBlocked = true;
    deviceA.relayTransport.interceptor = () => {
      requestTimes.push(Date.now());
      return { status: 503 };
    };

    deviceA.service.start();
    await jest.advanceTimersByTimeAsync(millisecondsInHour);

    const delays = requestTimes
      .slice(1, 11)
      .map((time, index) => (time - requestTimes[index]) / 1000);
    expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it.each([
    ['Retry', ({ service }) => service.restartEngine()],
    ['return to the foreground', ({ service }) => service.handleForeground()],
    ['a socket opening', ({ relayTransport }) => [...relayTransport.openSockets][0].onOpen()],
  ])('ends the backoff on %s', async (_, triggerRetry) => {
    const { deviceA } = await createGroup();
    deviceA.createRecord('Note');
    deviceA.relayTransport.interceptor = () => ({ status: 503 });
    await startServices(deviceA);
    deviceA.relayTransport.interceptor = null;

    triggerRetry(deviceA);
    await runImmediateWork();

    expect(countPendingChanges(deviceA.store)).toBe(0);
  });

  it('reopens the socket after an outage', async () => {
    const { deviceA } = await createGroup();
    deviceA.relayTransport.isOffline = true;
    await startServices(deviceA);

    deviceA.relayTransport.isOffline = false;
    await jest.advanceTimersByTimeAsync(2000);

    expect(deviceA.relayTransport.openSockets.size).toBe(1);
  });
});

describe('errors', () => {
  it.each([
    [401, 'invalidSignature', 'accessRefused'],
    [401, 'invalidTimestamp', 'clockSkew'],
    [403, 'groupMismatch', 'accessRefused'],
    [410, 'cursorBeyondHead', 'relayDataLost'],
    [413, 'bodyTooLarge', 'bodyTooLarge'],
    [413, 'quotaExceeded', 'quotaExceeded'],
  ])('stops on %i %s with the error %s', async (status, code, errorCode) => {
    const { deviceA } = await createGroup();
    deviceA.relayTransport.interceptor = () => ({ status, data: { code, message: '' } });
    await startServices(deviceA);

    deviceA.createRecord('Note');
    deviceA.service.handleForeground();

    expect(await countRequestsInNextHour(deviceA)).toBe(0);
    expect(deviceA.getStatus()).toEqual({ name: 'error', errorCode });
  });

  it('pauses after 3 retries of a keychain read, and generates no key', async () => {
    const { deviceA } = await createGroup();
    deviceA.secureStorage.unreadableNames.add('groupKey');
    const getSecret = jest.spyOn(deviceA.secureStorage, 'getSecret');
    const setSecret = jest.spyOn(deviceA.secureStorage, 'setSecret');

    deviceA.service.start();
    await jest.advanceTimersByTimeAsync(millisecondsInHour);

    expect(deviceA.getStatus()).toEqual({ name: 'error', errorCode: 'keysUnreadable' });
    expect(getSecret).toHaveBeenCalledTimes(4);
    expect(setSecret).not.toHaveBeenCalled();
  });

  it('sends the edits queued during a pause once the keychain is readable', async () => {
    const { deviceA, deviceB } = await createGroup();
    deviceA.secureStorage.unreadableNames.add('groupKey');
    await startServices(deviceA, deviceB);
    await jest.advanceTimersByTimeAsync(5000);
    const note = deviceA.createRecord('Note');

    deviceA.secureStorage.unreadableNames.clear();
    deviceA.service.handleForeground();
    await runImmediateWork();

    expect(deviceB.store.findRecords('Note')).toEqual([note]);
  });

  it('retries a failed database write on return to the foreground', async () => {
    const { deviceA } = await createGroup();
    jest.spyOn(deviceA.store.database.engine, 'commitTransaction').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await startServices(deviceA);
    expect(deviceA.getStatus()).toEqual({ name: 'error', errorCode: 'localFailure' });

    deviceA.service.handleForeground();
    await runImmediateWork();

    expect(deviceA.getStatus().name).toBe('idle');
  });

  it('reports keys that the keychain no longer holds', async () => {
    const { deviceA } = await createGroup();
    deviceA.secureStorage.secrets.clear();

    await startServices(deviceA);

    expect(deviceA.getStatus()).toEqual({ name: 'error', errorCode: 'keysMissing' });
  });
});
