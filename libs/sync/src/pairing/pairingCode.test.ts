import { loadSodium } from '@covey/dev/fakes/loadSodium';
import { ValidationError } from '@covey/domain';
import fc from 'fast-check';
import { formatPairingCode, parsePairingCode } from './pairingCode';

const CODE = {
  relayUrl: 'https://relay.example.org/covey',
  groupId: '3b241101-e2bb-8255-8caf-4136c566a962',
  groupKey: new Uint8Array(32).fill(0xfb),
  pairingSecret: new Uint8Array(32).fill(0xff),
};

let sodium;
let codeText;

beforeAll(async () => {
  sodium = await loadSodium();
  codeText = formatPairingCode(sodium, CODE);
});

const parseCode = (text) => parsePairingCode(sodium, text, false);

it('parses the code that it formats', () => {
  expect(codeText).toMatch(/^covey1:[\w-]+$/);
  expect(parseCode(codeText)).toEqual(CODE);
});

it('accepts spaces, line breaks and invisible characters anywhere', () => {
  const separator = fc.constantFrom(' ', '\n', '\r\n', '\t', '\u00a0', '\u200b', '\ufeff');
  fc.assert(
    fc.property(fc.nat(codeText.length), separator, (index, inserted) => {
      expect(parseCode(codeText.slice(0, index) + inserted + codeText.slice(index))).toEqual(CODE);
    }),
  );
});

it('accepts a trailing slash', () => {
  expect(parseCode(`${codeText}/`)).toEqual(CODE);
});

it('accepts a prefix that a keyboard capitalized', () => {
  expect(parseCode(codeText.replace('covey', 'Covey'))).toEqual(CODE);
});

it('refuses arbitrary text', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.base64String({ maxLength: 200 }));
  fc.assert(
    fc.property(fc.constantFrom('', 'covey1:'), text, (prefix, body) => {
      expect(() => parseCode(prefix + body)).toThrow(ValidationError);
    }),
  );
});

it('refuses every truncation', () => {
  for (let length = 0; length < codeText.length; length++) {
    expect(() => parseCode(codeText.slice(0, length))).toThrow(ValidationError);
  }
});

it('refuses a code with one changed character', () => {
  const bodyIndex = fc.integer({ min: 'covey1:'.length, max: codeText.length - 1 });
  const character = fc.string({ minLength: 1, maxLength: 1 });
  fc.assert(
    fc.property(bodyIndex, character, (index, replacement) => {
      fc.pre(replacement !== codeText[index]);
      const text = codeText.slice(0, index) + replacement + codeText.slice(index + 1);
      expect(() => parseCode(text)).toThrow('Part of this code is missing or changed.');
    }),
  );
});

it('asks for an update when the code has a newer version', () => {
  expect(() => parseCode(codeText.replace('covey1', 'covey2'))).toThrow('Update this app');
});

it('refuses a code for an HTTP relay unless HTTP is allowed', () => {
  const text = formatPairingCode(sodium, { ...CODE, relayUrl: 'http://localhost:3000' });

  expect(() => parsePairingCode(sodium, text, false)).toThrow('must start with https://');
  expect(parsePairingCode(sodium, text, true).relayUrl).toBe('http://localhost:3000');
});
