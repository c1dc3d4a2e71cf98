import { hasRealmBinary, MISSING_REALM_BINARY_MESSAGE } from './realmBinary';
import type * as temporaryRealms from './temporaryRealms';

// Importing Realm throws without its binary, so the module loads only inside a running test.
function getRealms(): typeof temporaryRealms {
  return jest.requireActual('./temporaryRealms');
}

/** Defines tests that need real Realm. Without its binary they are skipped, with the reason. */
export function describeOnRealm(
  title: string,
  defineTests: (realmsGetter: typeof getRealms) => void,
): void {
  if (!hasRealmBinary()) {
    process.stderr.write(`Skipping "${title} on Realm". ${MISSING_REALM_BINARY_MESSAGE}\n`);
    describe.skip(`${title} on Realm`, () => defineTests(getRealms));
    return;
  }
  describe(`${title} on Realm`, () => {
    afterAll(() => getRealms().shutDownRealm());
    defineTests(getRealms);
  });
}
