import { loadSodium } from '@covey/dev/fakes/loadSodium';
import { DecryptionError, decryptMessage, encryptMessage } from './encryption';

const PLAINTEXT = Uint8Array.of(1, 2, 3);
const PARAMETERS = { key: new Uint8Array(32).fill(7), additionalData: 'context' };

let sodium;

beforeAll(async () => {
  sodium = await loadSodium();
});

it('decrypts what it encrypts', () => {
  const message = encryptMessage(sodium, PLAINTEXT, PARAMETERS);

  expect(decryptMessage(sodium, message, PARAMETERS)).toEqual(PLAINTEXT);
});

it('uses a new nonce for each message', () => {
  const first = encryptMessage(sodium, PLAINTEXT, PARAMETERS);
  const second = encryptMessage(sodium, PLAINTEXT, PARAMETERS);

  expect(first.nonce).not.toEqual(second.nonce);
});

it.each([
  ['key', { key: new Uint8Array(32) }],
  ['additionalData', { additionalData: 'other' }],
])('refuses a different %s', (_, change) => {
  const message = encryptMessage(sodium, PLAINTEXT, PARAMETERS);

  expect(() => decryptMessage(sodium, message, { ...PARAMETERS, ...change })).toThrow(
    DecryptionError,
  );
});

it('refuses a ciphertext shorter than its tag before calling the binding', () => {
  const message = { nonce: new Uint8Array(24), ciphertext: new Uint8Array(15) };

  expect(() => decryptMessage(sodium, message, PARAMETERS)).toThrow('Invalid lengths');
});
