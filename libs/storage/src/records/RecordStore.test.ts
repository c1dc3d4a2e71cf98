import { BLANK_FIELDS, DEFAULT_CHANNEL_ID, getFieldHlc, ZERO_HLC } from '@covey/domain';
import { createTestStore, TestClock } from '@covey/test/storage/createTestStore';
import { deleteRecord, deleteRecordForever } from './deletion';
import { openRecordStore } from './openRecordStore';

let clock;
let store;
let member;

beforeEach(() => {
  clock = new TestClock();
  store = createTestStore(clock);
  member = store.createRecord('Member', { ...BLANK_FIELDS.Member, name: 'Wren', roles: ['Host'] });
  clock.advanceTime(1000);
});

describe('openRecordStore', () => {
  it('gives the default records the zero clock', () => {
    expect(store.getRecord('Channel', DEFAULT_CHANNEL_ID)).toMatchObject({
      name: 'System',
      hlc: ZERO_HLC,
    });
  });

  it('keeps the node id of an existing database', () => {
    const { getNow, generateId } = store;

    expect(openRecordStore(store.database, { getNow, generateId }).nodeId).toBe(store.nodeId);
  });
});

describe('createRecord', () => {
  it('stores the record that it returns', () => {
    expect(store.getRecord('Member', member.id)).toEqual(member);
  });

  it('refuses a shape that other devices would refuse', () => {
    const fields = { ...BLANK_FIELDS.Member, avatarPath: '../covey.realm' };

    expect(() => store.createRecord('Member', fields)).toThrow('avatarPath');
  });

  it('overwrites a tombstone that has the same id', () => {
    deleteRecordForever(store, 'Member', member.id);

    store.createRecord('Member', { ...BLANK_FIELDS.Member, name: 'Juno' }, member.id);

    expect(store.getRecord('Member', member.id).name).toBe('Juno');
  });
});

describe('updateRecord', () => {
  it('keeps the clock of a field whose value did not change', () => {
    const updated = store.updateRecord('Member', member.id, { name: 'Wren', pronouns: 'they' });

    expect(getFieldHlc(updated, 'name')).toBe(member.hlc);
  });

  it('writes nothing when no value changed', () => {
    expect(store.updateRecord('Member', member.id, { name: 'Wren' })).toEqual(member);
  });

  it('keeps a field that changed after the baseline was read', () => {
    store.updateRecord('Member', member.id, { name: 'Renamed elsewhere' });

    const updated = store.updateRecord(
      'Member',
      member.id,
      { name: 'Wren', pronouns: 'they' },
      member,
    );

    expect(updated).toMatchObject({ name: 'Renamed elsewhere', pronouns: 'they' });
  });

  it('keeps a set element that was added after the baseline was read', () => {
    store.updateRecord('Member', member.id, { roles: ['Host', 'Cook'] });

    const updated = store.updateRecord('Member', member.id, { roles: ['Artist'] }, member);

    expect(updated.roles).toEqual(['Cook', 'Artist']);
  });

  it('advances the clock of a record when the device date is behind it', () => {
    clock.setTime('2020-01-01T00:00:00.000Z');

    expect(store.updateRecord('Member', member.id, { name: 'Juno' }).hlc > member.hlc).toBe(true);
  });

  it('restores a record that was deleted under the open form', () => {
    deleteRecord(store, 'Member', member.id);

    store.updateRecord('Member', member.id, { pronouns: 'they' }, member);

    expect(store.getRecord('Member', member.id)).toMatchObject({ name: 'Wren', purgeAt: null });
  });

  it('writes every value to a record that was purged under the open form', () => {
    deleteRecordForever(store, 'Member', member.id);

    const updated = store.updateRecord(
      'Member',
      member.id,
      { name: 'Wren', pronouns: 'they' },
      member,
    );

    expect(updated.name).toBe('Wren');
  });
});

describe('runBulkTransaction', () => {
  const renameMember = (name) => store.updateRecord('Member', member.id, { name });

  it('rolls back earlier batches when the operation rejects', async () => {
    const transaction = store.runBulkTransaction(async (runBatch) => {
      await runBatch(() => renameMember('Juno'));
      throw new Error('cancelled');
    });

    await expect(transaction).rejects.toThrow('cancelled');
    expect(store.getRecord('Member', member.id).name).toBe('Wren');
  });

  it('refuses a write from outside between batches', async () => {
    const transaction = store.runBulkTransaction((runBatch) =>
      runBatch(() => renameMember('Juno')),
    );

    expect(() => renameMember('Bee')).toThrow('already open');
    await transaction;
  });

  it('defers runWhenIdle until the transaction has ended', async () => {
    void store.runBulkTransaction(async (runBatch) => {
      await runBatch(() => renameMember('Juno'));
      await runBatch(() => renameMember('Atlas'));
    });

    expect(await store.runWhenIdle(() => store.getRecord('Member', member.id).name)).toBe('Atlas');
  });
});

describe('updateRecordAutomatically', () => {
  it('refuses a value that a backup or another device could not read', () => {
    expect(() => store.updateRecordAutomatically('Member', member.id, { color: 'red' })).toThrow(
      'color',
    );
  });
});
