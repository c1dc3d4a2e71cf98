import { loadSodium } from '@covey/dev/fakes/loadSodium';
import { derivePassphraseKey } from './passphraseKey';

const SALT = new Uint8Array(16);
const FAST_PARAMETERS = { iterationCount: 1, memoryByteLength: 8192 };

let sodium;

beforeAll(async () => {
  sodium = await loadSodium();
});

it('derives one key from the composed and decomposed forms of a passphrase', () => {
  expect(derivePassphraseKey(sodium, 'caf\u00e9', SALT, FAST_PARAMETERS)).toEqual(
    derivePassphraseKey(sodium, 'cafe\u0301', SALT, FAST_PARAMETERS),
  );
});

it('derives another key from another salt', () => {
  expect(derivePassphraseKey(sodium, 'text', SALT, FAST_PARAMETERS)).not.toEqual(
    derivePassphraseKey(sodium, 'text', new Uint8Array(16).fill(1), FAST_PARAMETERS),
  );
});

it.each([
  { iterationCount: 0 },
  { iterationCount: 1.5 },
  { iterationCount: 11 },
  { memoryByteLength: 8191 },
  { memoryByteLength: 2 ** 30 },
])('refuses the parameter %j', (change) => {
  expect(() =>
    derivePassphraseKey(sodium, 'text', SALT, { ...FAST_PARAMETERS, ...change }),
  ).toThrow(RangeError);
});
