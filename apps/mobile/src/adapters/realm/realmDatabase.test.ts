import '@covey/test/native/mockNativeLibraries';
import { deleteDatabase, hasDatabase, openDatabase } from './realmDatabase';

const key = new Uint8Array(64).fill(1);

it('has a database only once one has been opened', async () => {
  expect(await hasDatabase()).toBe(false);
  await openDatabase(key);

  expect(await hasDatabase()).toBe(true);
});

it('rejects another key and keeps the file', async () => {
  await openDatabase(key);

  await expect(openDatabase(new Uint8Array(64).fill(2))).rejects.toThrow('decryption failed');
  expect(await hasDatabase()).toBe(true);
});

it('deletes the database', async () => {
  await openDatabase(key);
  await deleteDatabase();

  expect(await hasDatabase()).toBe(false);
});

it('accepts deleting a database that does not exist', async () => {
  await expect(deleteDatabase()).resolves.toBeUndefined();
});
