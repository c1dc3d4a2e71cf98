import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import expectedRecordsByKey from '@covey/test/fixtures/backup/version-1.json';
import { describeOnRealm } from '@covey/test/storage/describeOnRealm';
import { listNoteDrafts } from '../notes';
import { openRecordStore } from '../records';
import { Database } from './Database';

// Phones hold files like this one. If a change fails these tests, add a migration.
describeOnRealm('A version 1 database', (getRealms) => {
  let store;

  beforeAll(() => {
    const path = getRealms().createTemporaryRealmPath();
    copyFileSync(require.resolve('@covey/test/fixtures/database/version-1.realm'), path);
    const database = new Database(getRealms().openRealmEngine(path));
    store = openRecordStore(database, { getNow: () => new Date(), generateId: randomUUID });
  });

  it.each(Object.values(expectedRecordsByKey))('holds $type $record.id', ({ type, record }) => {
    expect(store.getRecordOrTombstone(type, record.id)).toMatchObject(record);
  });

  it('holds its draft', () => {
    expect(listNoteDrafts(store)).toMatchObject([{ title: 'Unsaved' }]);
  });

  it('holds its sync cursor', () => {
    expect(store.findRows('SyncState')).toMatchObject([{ lastCursor: 42 }]);
  });
});
