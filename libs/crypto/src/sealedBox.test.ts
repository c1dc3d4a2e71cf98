import { loadSodium } from '@covey/dev/fakes/loadSodium';
import { DecryptionError } from './encryption';
import { generateBoxKeyPair, openSealedMessage, sealMessage } from './sealedBox';

it('opens a message only with the recipient’s key pair', async () => {
  const sodium = await loadSodium();
  const recipient = generateBoxKeyPair(sodium);

  const ciphertext = sealMessage(sodium, Uint8Array.of(1, 2, 3), recipient.publicKey);

  expect(openSealedMessage(sodium, ciphertext, recipient)).toEqual(Uint8Array.of(1, 2, 3));
  expect(() => openSealedMessage(sodium, ciphertext, generateBoxKeyPair(sodium))).toThrow(
    DecryptionError,
  );
});

it('refuses a ciphertext shorter than its header before calling the binding', async () => {
  const sodium = await loadSodium();

  expect(() => openSealedMessage(sodium, new Uint8Array(47), generateBoxKeyPair(sodium))).toThrow(
    'shorter than its header',
  );
});
