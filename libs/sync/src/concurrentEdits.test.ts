import { DELETED_RECORD_RETENTION_DAYS } from '@covey/domain';
import {
  countPendingChanges,
  deleteRecord,
  deleteRecordForever,
  leaveSyncGroup,
  TABLE_NAMES,
} from '@covey/storage';
import {
  copyMembership,
  createTestGroup,
  getRecordsByKey,
  runCycles,
} from '@covey/test/sync/createTestGroup';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

const YEAR_MS = 365 * millisecondsInDay;

function dumpDatabase({ store }) {
  return JSON.stringify(TABLE_NAMES.map((table) => store.database.findRecords(table)));
}

describe('concurrent edits', () => {
  it('keeps edits to different fields of one record', async () => {
    const { deviceA, deviceB } = await createTestGroup();
    const { id } = deviceA.createRecord('Member', { name: 'Atlas' });
    await runCycles(deviceA, deviceB);

    deviceA.store.updateRecord('Member', id, { name: 'Atlas R.' });
    deviceB.store.updateRecord('Member', id, { pronouns: 'he/him' });
    await runCycles(deviceA, deviceB, deviceA);

    expect(deviceA.store.getRecord('Member', id)).toMatchObject({
      name: 'Atlas R.',
      pronouns: 'he/him',
    });
    expect(getRecordsByKey(deviceB)).toEqual(getRecordsByKey(deviceA));
  });

  it('keeps both texts, with exactly one copy, when two devices edit a note body offline', async () => {
    const { deviceA, deviceB } = await createTestGroup();
    const { id } = deviceA.createRecord('Note', { title: 'Plan', body: 'original' });
    await runCycles(deviceA, deviceB);

    deviceA.store.updateRecord('Note', id, { body: 'text from A' });
    deviceB.clock.advanceTime(millisecondsInHour);
    deviceB.store.updateRecord('Note', id, { body: 'text from B' });
    await runCycles(deviceA, deviceB, deviceA, deviceB);

    expect(deviceA.store.findRecords('Note', { orderBy: { title: 'asc' } })).toMatchObject([
      { title: 'Plan', body: 'text from B' },
      { title: 'Plan (other version)', body: 'text from A' },
    ]);
    expect(getRecordsByKey(deviceB)).toEqual(getRecordsByKey(deviceA));
  });

  it('keeps the copy of a purged note when a device joins again and replays the conflict', async () => {
    const { deviceA, deviceB } = await createTestGroup();
    const { id } = deviceA.createRecord('Note', { body: 'original' });
    await runCycles(deviceA, deviceB);
    deviceA.store.updateRecord('Note', id, { body: 'text from A' });
    deviceB.clock.advanceTime(millisecondsInHour);
    deviceB.store.updateRecord('Note', id, { body: 'text from B' });
    await runCycles(deviceA, deviceB);
    deleteRecordForever(deviceB.store, 'Note', id);

    await leaveSyncGroup(deviceB.store);
    await copyMembership(deviceA, deviceB);
    await runCycles(deviceB, deviceA);

    expect(deviceA.store.findRecords('Note')).toMatchObject([{ body: 'text from A' }]);
  });

  it.each([
    ['a text field', (text) => ({ name: text })],
    ['a set element', (text) => ({ roles: [text] })],
  ])('stops appending after edits with a lone surrogate in %s', async (_, buildValues) => {
    const { relay, deviceA, deviceB } = await createTestGroup();
    const { id } = deviceA.createRecord('Member', buildValues('Atlas \ud83c'));
    await runCycles(deviceA, deviceB);
    deviceA.store.updateRecord('Member', id, buildValues('Atlas \ud83d'));
    deviceB.store.updateRecord('Member', id, buildValues('Atlas \udf32'));
    await runCycles(deviceA, deviceB);
    const envelopeCount = relay.envelopes.length;

    await runCycles(deviceA, deviceB);

    expect(relay.envelopes).toHaveLength(envelopeCount);
    expect(getRecordsByKey(deviceB)).toEqual(getRecordsByKey(deviceA));
  });

  it('keeps the end that A set offline when B switches later without knowing the session', async () => {
    const { deviceA, deviceB } = await createTestGroup();
    const { id } = deviceA.createRecord('FrontSession', { start: '2027-01-08T12:00:00.000Z' });
    await deviceA.runCycle();

    deviceA.clock.setTime('2027-01-08T13:00:00.000Z');
    deviceA.store.updateRecord('FrontSession', id, { end: '2027-01-08T13:00:00.000Z' });
    deviceB.clock.setTime('2027-01-08T18:00:00.000Z');
    deviceB.createRecord('FrontSession', { start: '2027-01-08T18:00:00.000Z' });
    await runCycles(deviceB, deviceA, deviceB);

    expect(deviceB.store.getRecord('FrontSession', id).end).toBe('2027-01-08T13:00:00.000Z');
    expect(getRecordsByKey(deviceB)).toEqual(getRecordsByKey(deviceA));
  });

  it('ends the earlier session when two devices switch offline', async () => {
    const { deviceA, deviceB } = await createTestGroup();
    const { id } = deviceA.createRecord('FrontSession', { start: '2027-01-08T09:00:00.000Z' });
    deviceB.createRecord('FrontSession', { start: '2027-01-08T10:00:00.000Z' });

    await runCycles(deviceA, deviceB, deviceA);

    expect(deviceA.store.getRecord('FrontSession', id).end).toBe('2027-01-08T10:00:00.000Z');
  });

  it('lets a later delete win after a device wrote another record with a date a year ahead', async () => {
    const { deviceA, deviceB } = await createTestGroup();
    const { id } = deviceA.createRecord('Member', { name: 'Atlas' });
    deviceA.clock.advanceTime(YEAR_MS);
    deviceA.createRecord('Note', { title: 'Written under the wrong date' });
    deviceA.clock.advanceTime(-YEAR_MS);
    await runCycles(deviceA, deviceB);

    deviceA.store.updateRecord('Member', id, { pronouns: 'he/him' });
    deviceB.clock.advanceTime(millisecondsInHour);
    deleteRecord(deviceB.store, 'Member', id);
    await runCycles(deviceA, deviceB, deviceA);

    expect(deviceA.store.getRecord('Member', id)).toBeNull();
    expect(deviceB.store.getRecord('Member', id)).toBeNull();
  });
});

describe('purging', () => {
  async function createGroupWithNote() {
    const group = await createTestGroup();
    const { id } = group.deviceA.createRecord('Note', { body: 'private text' });
    await runCycles(group.deviceA, group.deviceB);
    return { ...group, noteId: id };
  }

  it('leaves the text of a deleted record on neither device after the retention period', async () => {
    const { deviceA, deviceB, noteId } = await createGroupWithNote();
    deleteRecord(deviceA.store, 'Note', noteId);
    await runCycles(deviceA, deviceB);
    expect(dumpDatabase(deviceB)).toContain('private text');

    for (const { clock } of [deviceA, deviceB]) {
      clock.advanceTime(DELETED_RECORD_RETENTION_DAYS * millisecondsInDay);
    }
    await runCycles(deviceA, deviceB, deviceA);

    expect(dumpDatabase(deviceA) + dumpDatabase(deviceB)).not.toContain('private text');
  });

  it('leaves the text of a record that is deleted forever on neither device', async () => {
    const { deviceA, deviceB, noteId } = await createGroupWithNote();

    deleteRecordForever(deviceA.store, 'Note', noteId);
    await runCycles(deviceA, deviceB, deviceA);

    expect(dumpDatabase(deviceA) + dumpDatabase(deviceB)).not.toContain('private text');
  });

  it('erases a custom field value that is pulled after its field was purged', async () => {
    const { deviceA, deviceB } = await createTestGroup();
    const fieldId = deviceA.createRecord('CustomFieldDef').id;
    await runCycles(deviceA, deviceB);
    deleteRecordForever(deviceA.store, 'CustomFieldDef', fieldId);
    deviceB.createRecord('Member', { customFields: [{ fieldId, value: 'private text' }] });

    await runCycles(deviceB, deviceA, deviceB);

    expect(dumpDatabase(deviceA) + dumpDatabase(deviceB)).not.toContain('private text');
  });

  it('stops appending when only one device has reached the purge time', async () => {
    const { relay, deviceA, deviceB, noteId } = await createGroupWithNote();
    deleteRecord(deviceA.store, 'Note', noteId);
    deviceA.clock.advanceTime(YEAR_MS);
    await runCycles(deviceA, deviceB);
    const envelopeCount = relay.envelopes.length;

    await runCycles(deviceA, deviceB);

    expect(relay.envelopes).toHaveLength(envelopeCount);
    expect(countPendingChanges(deviceA.store)).toBe(0);
  });
});
