import {
  ENCRYPTION_KEY_BYTE_LENGTH,
  SIGNING_SEED_BYTE_LENGTH,
  type KeyPair,
  type SecureStorage,
  type Sodium,
} from '@covey/crypto';
import { SyncError } from '../SyncError';
import { waitForDelay } from '../waitForDelay';

const READ_RETRY_COUNT = 3;
const READ_RETRY_DELAY_MS = 250;

export interface GroupKeys {
  /** Encrypts envelopes. */
  groupKey: Uint8Array;
  /** Yields the key pair that signs relay requests, and through it the group's id. */
  groupAuthSeed: Uint8Array;
}

export function generateGroupKeys(sodium: Sodium): GroupKeys {
  return {
    groupKey: sodium.randombytes_buf(ENCRYPTION_KEY_BYTE_LENGTH),
    groupAuthSeed: sodium.randombytes_buf(SIGNING_SEED_BYTE_LENGTH),
  };
}

async function readKey(
  secureStorage: SecureStorage,
  name: keyof GroupKeys,
  signal?: AbortSignal,
): Promise<Uint8Array | null> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await secureStorage.getSecret(name);
    } catch (cause) {
      if (retryCount === READ_RETRY_COUNT) {
        const message = `Secret ${name} is unreadable after ${retryCount} retries`;
        throw new SyncError('keysUnreadable', message, { cause });
      }
      await waitForDelay(READ_RETRY_DELAY_MS, signal);
    }
  }
}

export async function loadGroupKeys(
  secureStorage: SecureStorage,
  signal?: AbortSignal,
): Promise<GroupKeys> {
  const groupKey = await readKey(secureStorage, 'groupKey', signal);
  const groupAuthSeed = await readKey(secureStorage, 'groupAuthSeed', signal);
  if (groupKey === null || groupAuthSeed === null) {
    throw new SyncError('keysMissing', 'Secure storage lacks groupKey or groupAuthSeed');
  }
  return { groupKey, groupAuthSeed };
}

export async function saveSyncKeys(
  secureStorage: SecureStorage,
  { groupKey, groupAuthSeed }: GroupKeys,
  { publicKey, privateKey }: KeyPair,
): Promise<void> {
  await secureStorage.setSecret('groupKey', groupKey);
  await secureStorage.setSecret('groupAuthSeed', groupAuthSeed);
  await secureStorage.setSecret('deviceKeyPair', Uint8Array.of(...publicKey, ...privateKey));
}

export async function deleteSyncKeys(secureStorage: SecureStorage): Promise<void> {
  await secureStorage.deleteSecret('groupKey');
  await secureStorage.deleteSecret('groupAuthSeed');
  await secureStorage.deleteSecret('deviceKeyPair');
}
