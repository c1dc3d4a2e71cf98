import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

const REALM_BINARY_PATH = join(
  dirname(require.resolve('realm/package.json')),
  'prebuilds/node/realm.node',
);

export const MISSING_REALM_BINARY_MESSAGE =
  "Realm's Node binary is absent: node_modules/realm/prebuilds/node/realm.node was not downloaded";

export function hasRealmBinary(): boolean {
  return existsSync(REALM_BINARY_PATH);
}
