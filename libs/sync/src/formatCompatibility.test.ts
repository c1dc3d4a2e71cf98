import { saveSyncState } from '@covey/storage';
import fixture from '@covey/test/fixtures/sync-log-v1.json';
import { InMemoryEnvelopeStore } from '@covey/test/relay/InMemoryEnvelopeStore';
import { createInProcessDevice, getRecordsByKey } from '@covey/test/sync/createTestGroup';
import { toByteArray as decodeBase64 } from 'base64-js';
import { parsePairingCode } from './pairing/pairingCode';

// Relays hold version 1 envelopes indefinitely, so the fixture must never be regenerated.
it('reads a version 1 log with the key from a version 1 pairing code', async () => {
  const relay = new InMemoryEnvelopeStore();
  relay.envelopes = [...fixture.envelopes];
  const device = await createInProcessDevice(relay);
  const { groupId, groupKey, relayUrl } = parsePairingCode(
    device.sodium,
    fixture.pairingCode,
    false,
  );
  await device.secureStorage.setSecret('groupKey', groupKey);
  await device.secureStorage.setSecret('groupAuthSeed', decodeBase64(fixture.groupAuthSeed));
  saveSyncState(device.store, {
    groupId,
    relayUrl,
    deviceId: device.store.generateId(),
    lastCursor: 0,
    lastNonce: '',
    lastSyncedAt: null,
  });

  await device.runCycle();

  expect(getRecordsByKey(device)).toMatchObject(fixture.expectedRecords);
  expect(await device.readAttachment(fixture.expectedFile.name)).toBe(fixture.expectedFile.content);
});
