import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import Realm from 'realm';
import { buildRealmConfiguration } from '../../apps/mobile/src/adapters/realm/realmConfiguration';
import { RealmEngine } from '../../apps/mobile/src/adapters/realm/RealmEngine';

export const TEST_DATABASE_KEY = new Uint8Array(64).fill(7);

const openedEngines: RealmEngine[] = [];
const temporaryPaths: string[] = [];

export function createTemporaryRealmPath(): string {
  const path = join(mkdtempSync(join(tmpdir(), 'covey-realm-')), 'covey.realm');
  temporaryPaths.push(path);
  return path;
}

/** Opens an encrypted Realm with the phone's schema. */
export function openRealmEngine(
  path = createTemporaryRealmPath(),
  key = TEST_DATABASE_KEY,
): RealmEngine {
  const engine = new RealmEngine(new Realm(buildRealmConfiguration(path, key)));
  openedEngines.push(engine);
  return engine;
}

export function deleteTemporaryRealms(): void {
  for (const engine of openedEngines.splice(0)) engine.close();
  for (const path of temporaryPaths.splice(0)) rmSync(dirname(path), { recursive: true });
}

/** Releases the native handles that would keep the Node process alive. */
export function shutDownRealm(): void {
  deleteTemporaryRealms();
  Realm.shutdown();
}
