import { createHash } from 'node:crypto';
import { loadSodium } from '@covey/dev/fakes/loadSodium';
import { deriveSubkey, hashBytes } from './hashing';

it('hashes as the relay does with node:crypto', async () => {
  const bytes = Uint8Array.of(1, 2, 3);

  const hash = hashBytes(await loadSodium(), bytes);

  expect(Buffer.from(hash)).toEqual(createHash('blake2b512').update(bytes).digest());
});

it('derives a different subkey for each subkeyId', async () => {
  const sodium = await loadSodium();
  const masterKey = new Uint8Array(32);

  expect(deriveSubkey(sodium, masterKey, 'context1', 1)).not.toEqual(
    deriveSubkey(sodium, masterKey, 'context1', 2),
  );
});

it('refuses a context that is not 8 characters long', async () => {
  const sodium = await loadSodium();

  expect(() => deriveSubkey(sodium, new Uint8Array(32), 'short', 1)).toThrow('context must be 8');
});
