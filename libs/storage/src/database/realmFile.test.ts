import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { describeOnRealm } from '@covey/test/storage/describeOnRealm';
import { openRecordStore } from '../records';
import { Database } from './Database';

describeOnRealm('The database file', (getRealms) => {
  let path;
  let member;

  function openStore(key) {
    const database = new Database(getRealms().openRealmEngine(path, key));
    return openRecordStore(database, { getNow: () => new Date(), generateId: randomUUID });
  }

  beforeEach(() => {
    path = getRealms().createTemporaryRealmPath();
    const store = openStore();
    member = insertTestRecord(store, 'Member', { name: 'Wilhelmina', roles: ['Host'] });
    store.database.close();
  });

  it('holds a record after it is closed and reopened', () => {
    expect(openStore().getRecord('Member', member.id)).toEqual(member);
  });

  it.each(['utf8', 'utf16le'])('does not contain the name of a member as %s', (encoding) => {
    expect(readFileSync(path).includes('ilhelmina', 0, encoding)).toBe(false);
  });

  it('refuses a wrong key and stays intact', () => {
    expect(() => openStore(new Uint8Array(64).fill(9))).toThrow(/decryption failed/i);
    expect(openStore().getRecord('Member', member.id)).toEqual(member);
  });
});
