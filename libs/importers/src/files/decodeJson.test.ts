import { encodeFile } from '@covey/test/importers/exportFixtures';
import { iterateBatches } from '../parsing/collections';
import { decodeJson } from './decodeJson';

const CONTENT = {
  members: [
    { name: 'Zoë 🌲', info: { a: '"],' }, tags: [] },
    { name: 'Bo', tags: [[1], [2, 3]] },
  ],
  end: null,
};
const BYTES = encodeFile(`\ufeff${JSON.stringify(CONTENT, null, 1).replaceAll('\n', '\r\n')}`);

const splitBytes = (bytes, chunkLength) =>
  [...iterateBatches(bytes, chunkLength)].map(async (chunk) => Uint8Array.from(chunk));

it('gives the same value wherever the chunks end', async () => {
  for (let chunkLength = 4; chunkLength <= BYTES.length; chunkLength += 1) {
    expect(await decodeJson(splitBytes(BYTES, chunkLength))).toEqual(CONTENT);
  }
});

it('refuses a file wherever it is cut off', async () => {
  for (let byteLength = 4; byteLength < BYTES.length; byteLength += 1) {
    await expect(decodeJson(splitBytes(BYTES.subarray(0, byteLength), 16))).rejects.toThrow(
      'cut off',
    );
  }
});
