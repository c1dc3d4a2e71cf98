import { parseInput } from '@covey/domain';
import { newPassphraseInputSchema } from './passphraseInput';

function parsePassphrase(passphrase: string, confirmation = passphrase) {
  return parseInput(newPassphraseInputSchema, { passphrase, confirmation }).passphrase;
}

it('accepts 12 characters', () => {
  expect(parsePassphrase('twelve chars')).toBe('twelve chars');
});

it.each([
  ['letters', 'a'],
  ['emoji', '🌿'],
  ['letters with combining accents', 'e\u0301'],
])('refuses 11 %s', (_description, character) => {
  expect(() => parsePassphrase(character.repeat(11))).toThrow('Use at least 12 characters.');
});

it('refuses a trailing space', () => {
  expect(() => parsePassphrase('twelve chars ')).toThrow('Remove the space at the start or end.');
});

it('refuses a confirmation that differs', () => {
  expect(() => parsePassphrase('twelve chars', 'twelve Chars')).toThrow('don’t match');
});
