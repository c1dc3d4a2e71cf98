import { BLANK_FIELDS } from '@covey/domain';
import { buildTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { mergePulledRecord } from '../records';
import { SYNC_STATE_ID } from './outboxEntries';

let store;

function listTargetTypes() {
  return store
    .findRows('OutboxEntry', { orderBy: { id: 'asc' } })
    .map(({ targetType }) => targetType);
}

beforeEach(() => {
  store = createTestStore();
});

it('queues nothing without a sync group', () => {
  store.createRecord('Member', BLANK_FIELDS.Member);

  expect(listTargetTypes()).toEqual([]);
});

describe('in a sync group', () => {
  beforeEach(() => {
    const syncState = {
      id: SYNC_STATE_ID,
      groupId: 'group',
      deviceId: 'device',
      relayUrl: '',
      lastCursor: 0,
      lastNonce: '',
      lastSyncedAt: null,
    };
    store.runTransaction(() => store.database.upsertRecord('SyncState', syncState));
  });

  it('queues one entry for several writes to one record', () => {
    const { id } = store.createRecord('Member', BLANK_FIELDS.Member);
    store.updateRecord('Member', id, { name: 'Wren' });

    expect(listTargetTypes()).toEqual(['Member']);
  });

  it('queues the file that a record newly references', () => {
    store.createRecord('Member', {
      ...BLANK_FIELDS.Member,
      avatarPath: `${store.generateId()}.jpg`,
    });

    expect(listTargetTypes()).toEqual(['Attachment', 'Member']);
  });

  it('removes the entry of a record that the relay already has', () => {
    const record = store.createRecord('Member', BLANK_FIELDS.Member);

    mergePulledRecord(store, { type: 'Member', record });

    expect(listTargetTypes()).toEqual([]);
  });

  it('queues a record whose merge adds to the pulled version', () => {
    const record = buildTestRecord('Member', { roles: [] });
    store.saveLocally('Member', { ...record, roles: ['Host'] });

    mergePulledRecord(store, { type: 'Member', record });

    expect(listTargetTypes()).toEqual(['Member']);
  });
});
