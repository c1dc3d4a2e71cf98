import { Database } from '@covey/storage';
import { DocumentDirectoryPath, exists } from '@dr.pogodin/react-native-fs';
import Realm from 'realm';
import { buildRealmConfiguration } from './realmConfiguration';
import { RealmEngine } from './RealmEngine';

const DATABASE_PATH = `${DocumentDirectoryPath}/covey.realm`;

export function hasDatabase(): Promise<boolean> {
  return exists(DATABASE_PATH);
}

export async function openDatabase(key: Uint8Array): Promise<Database> {
  // RealmProvider can open a Realm itself, but it does not report a failure to its parent.
  const realm = await Realm.open(buildRealmConfiguration(DATABASE_PATH, key));
  return new Database(new RealmEngine(realm));
}

export async function deleteDatabase(): Promise<void> {
  if (await hasDatabase()) Realm.deleteFile({ path: DATABASE_PATH });
}
