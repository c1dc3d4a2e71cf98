import { encodeFile } from '@covey/test/importers/exportFixtures';
import fc from 'fast-check';
import { iterateBatches } from '../parsing/collections';
import { decodeJson } from './decodeJson';

const CONTENT = {
  members: [
    { name: 'Zoë 🌲', info: { a: '"],' }, tags: [] },
    { name: 'Bo', tags: [[1], [2, 3]] },
  ],
  end: null,
};
const TEXT = `\ufeff${JSON.stringify(CONTENT, null, 1).replaceAll('\n', '\r\n')}`;

const splitBytes = (bytes, chunkLength) =>
  [...iterateBatches(bytes, chunkLength)].map(async (chunk) => Uint8Array.from(chunk));

it.each([
  ['multi-byte characters', `${TEXT}\r\n`],
  ['unordered integer keys', '{"members":{"7":{"name":"Ash","age":1},"2":{"name":"Bo","age":2}}}'],
  ['a repeated key', '{"notes":[1,2],"members":[3,4],"notes":[5,6]}'],
  ['escaped surrogates', String.raw`{"name":"\ud83c\udf32 \ud83c a"}`],
])('reads %s wherever the chunks end', async (_, text) => {
  const bytes = encodeFile(text);

  for (let chunkLength = 4; chunkLength <= bytes.length; chunkLength += 1) {
    expect(await decodeJson(splitBytes(bytes, chunkLength))).toEqual(JSON.parse(text.trim()));
  }
});

it('agrees with JSON.parse for any value and chunk length', () =>
  fc.assert(
    fc.asyncProperty(fc.json(), fc.integer({ min: 4, max: 40 }), async (json, chunkLength) => {
      const text = `{"value":${json}}`;

      const value = await decodeJson(splitBytes(encodeFile(text), chunkLength));

      expect(JSON.stringify(value)).toBe(JSON.stringify(JSON.parse(text)));
    }),
  ));

it('refuses a file wherever it is truncated', async () => {
  const bytes = encodeFile(TEXT);

  for (let byteLength = 4; byteLength < bytes.length; byteLength += 1) {
    await expect(decodeJson(splitBytes(bytes.subarray(0, byteLength), 16))).rejects.toThrow(
      'cut off',
    );
  }
});
