import { hasRealmBinary, MISSING_REALM_BINARY_MESSAGE } from '../storage/realmBinary';

if (!hasRealmBinary()) {
  console.error(MISSING_REALM_BINARY_MESSAGE);
  process.exit(1);
}
