import { formatHlc, parseHlc } from '@covey/domain';
import { countPendingChanges, MAX_PAYLOAD_BYTE_LENGTH, mergeLocalRecord } from '@covey/storage';
import { createTestGroup, getRecordsByKey, runCycles } from '@covey/test/sync/createTestGroup';

it('keeps one outbox entry per changed record while offline', async () => {
  const { deviceA } = await createTestGroup();
  deviceA.relayTransport.isOffline = true;
  const { id } = deviceA.createRecord('Member', { name: 'Atlas' });
  deviceA.store.updateRecord('Member', id, { pronouns: 'he/him' });
  deviceA.createRecord('Note');

  await expect(deviceA.runCycle()).rejects.toMatchObject({ code: 'unreachable' });

  expect(countPendingChanges(deviceA.store)).toBe(2);
});

it('sends an edit that is made while its record is being pushed', async () => {
  const { deviceA, deviceB } = await createTestGroup();
  const { id } = deviceA.createRecord('Member', { name: 'Atlas' });
  deviceA.relayTransport.runDuringNextAppend(() =>
    deviceA.store.updateRecord('Member', id, { name: 'Atlas R.' }),
  );

  await runCycles(deviceA, deviceB);

  expect(deviceB.store.getRecord('Member', id).name).toBe('Atlas R.');
});

it('sends a field that a backup merge adds during a push without changing hlc', async () => {
  const { deviceA, deviceB } = await createTestGroup();
  const member = deviceA.createRecord('Member', { name: 'Atlas' });
  const backupHlc = formatHlc({ ...parseHlc(member.hlc), counter: 1 });
  const backupRecord = { ...member, pronouns: 'he/him', hlc: backupHlc };
  const { hlc } = deviceA.store.updateRecord('Member', member.id, { name: 'Atlas R.' });
  deviceA.relayTransport.runDuringNextAppend(() =>
    mergeLocalRecord(deviceA.store, { type: 'Member', record: backupRecord }),
  );

  await runCycles(deviceA, deviceB);

  expect(deviceB.store.getRecord('Member', member.id)).toMatchObject({ pronouns: 'he/him', hlc });
});

it('does not append twice when the response to an append is lost', async () => {
  const { relay, deviceA } = await createTestGroup();
  const envelopeCount = relay.envelopes.length;
  deviceA.createRecord('Note');
  deviceA.relayTransport.runDuringNextAppend(() => Promise.reject(new Error('Connection reset')));
  await expect(deviceA.runCycle()).rejects.toMatchObject({ code: 'unreachable' });

  await deviceA.runCycle();

  expect(relay.envelopes).toHaveLength(envelopeCount + 1);
  expect(countPendingChanges(deviceA.store)).toBe(0);
});

it('pulls and pushes again when another device appends first', async () => {
  const { deviceA, deviceB } = await createTestGroup();
  deviceA.createRecord('Note');
  deviceB.createRecord('Note');
  deviceA.relayTransport.interceptor = async ({ method }, forwardRequest) => {
    if (method === 'POST') await deviceB.runCycle();
    return forwardRequest();
  };

  await deviceA.runCycle();

  expect(deviceA.store.countRecords('Note')).toBe(2);
  expect(countPendingChanges(deviceA.store)).toBe(0);
});

it('fails instead of looping when the relay answers 409 without a newer envelope', async () => {
  const { deviceA } = await createTestGroup();
  deviceA.createRecord('Note');
  deviceA.relayTransport.interceptor = ({ method }, forwardRequest) =>
    method === 'POST' ? { status: 409 } : forwardRequest();

  await expect(deviceA.runCycle()).rejects.toMatchObject({ code: 'invalidResponse' });
});

it('splits an outbox that exceeds the payload limit into several envelopes', async () => {
  const { relay, deviceA, deviceB } = await createTestGroup();
  const envelopeCount = relay.envelopes.length;
  for (let index = 0; index < 12; index++) {
    deviceA.createRecord('Note', { body: 'x'.repeat(50_000) });
  }

  await runCycles(deviceA, deviceB);

  expect(relay.envelopes).toHaveLength(envelopeCount + 3);
  expect(getRecordsByKey(deviceB)).toEqual(getRecordsByKey(deviceA));
});

it('reports a record over the payload limit, keeps it pending and sends the others', async () => {
  const { deviceA, deviceB } = await createTestGroup();
  const oversized = deviceA.createRecord('Note', { body: 'x'.repeat(MAX_PAYLOAD_BYTE_LENGTH) });
  const regular = deviceA.createRecord('Note', { body: 'short' });

  const oversizedRecords = await deviceA.runCycle();
  await deviceB.runCycle();

  expect(oversizedRecords.map(({ record }) => record.id)).toEqual([oversized.id]);
  expect(countPendingChanges(deviceA.store)).toBe(1);
  expect(deviceB.store.findRecords('Note')).toEqual([regular]);
});

it('sends nothing from a bulk transaction that rolls back', async () => {
  const { deviceA, deviceB } = await createTestGroup();
  const failingImport = deviceA.store.runBulkTransaction(async (runBatch) => {
    await runBatch(() => deviceA.createRecord('Note'));
    throw new Error('Import failed');
  });

  await Promise.all([deviceA.runCycle(), expect(failingImport).rejects.toThrow('Import failed')]);
  await deviceB.runCycle();

  expect(deviceB.store.countRecords('Note')).toBe(0);
});
