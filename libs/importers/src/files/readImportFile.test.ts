import { randomBytes } from 'node:crypto';
import {
  buildPluralKitExport,
  buildPluralPortExport,
  buildSimplyPluralExport,
  buildZip,
  encodeFile,
  PNG_BYTES,
} from '@covey/test/importers/exportFixtures';
import { TestImporter } from '@covey/test/importers/TestImporter';
import { MAX_IMPORT_BYTE_LENGTH } from './limits';
import { readImportFile } from './readImportFile';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const readContent = async (content) =>
  readImportFile(importer.files, await importer.writeFile(content));

/** Returns a ZIP whose directory declares `byteLength` as the unpacked size of every entry. */
function buildZipWithDeclaredSize(paths, byteLength) {
  const bytes = Buffer.from(
    buildZip(Object.fromEntries(paths.map((path) => [path, new Uint8Array(randomBytes(200_000))]))),
  );
  let offset = bytes.readUInt32LE(bytes.length - 6);
  for (const path of paths) {
    bytes.writeUInt32LE(byteLength, offset + 24);
    offset += 46 + path.length;
  }
  return new Uint8Array(bytes);
}

it.each([
  ['simply-plural', buildSimplyPluralExport()],
  ['simply-plural', buildZip({ 'export.json': buildSimplyPluralExport() })],
  ['simply-plural-avatars', buildZip({ 'ash.png': PNG_BYTES })],
  ['pluralkit', buildPluralKitExport({ version: 1 })],
  ['pluralport', buildPluralPortExport()],
  ['pluralport', { openplural_version: '0.1' }],
  ['pluralport', buildZip({ 'pluralport.json': buildPluralPortExport(), 'ash.png': PNG_BYTES })],
  ['octocon', { user: {}, alters: [] }],
  ['ampersand', { database: { members: [] } }],
  ['tupperbox', { tuppers: [] }],
])('detects %s from the content', async (expectedFormat, content) => {
  expect(await readContent(content)).toMatchObject([{ format: expectedFormat }]);
});

it('returns each system of an account archive', async () => {
  const sources = await readContent(
    buildZip({
      'manifest.json': {},
      'systems/harbor/openplural.json': buildPluralPortExport(),
      'systems/reef/openplural.json': buildPluralPortExport({
        systems: [{ id: 'reef', name: 'The Reef' }],
      }),
    }),
  );

  expect(sources.map(({ data }) => data.system.name)).toEqual(['The Harbor', 'The Reef']);
});

it.each([
  ['an empty file', '', 'is empty'],
  ['truncated JSON', encodeFile(buildSimplyPluralExport()).slice(0, -20), 'cut off'],
  ['a truncated ZIP', buildZip({ 'ash.png': PNG_BYTES }).slice(0, -30), 'ZIP is incomplete'],
  [
    'a ZIP entry whose damage follows invalid JSON',
    buildZipWithDeclaredSize(['pluralport.json'], 199_999),
    'ZIP is incomplete',
  ],
  ['an image', PNG_BYTES, 'doesn’t recognize'],
  ['JSON with only frontHistory', { frontHistory: [{ _id: 'front' }] }, 'doesn’t recognize'],
  ['a ZIP of other files', buildZip({ 'readme.txt': 'Hello' }), 'doesn’t recognize'],
  ['an Ampersand archive', 'AMPAR\0\0\0\0\0', 'export as JSON'],
  ['an old Ampersand database', 'AMPDB\0\0\0\0\0', 'export as JSON'],
  ['UTF-16', new Uint8Array(Buffer.from('\ufeff{"tuppers":[]}', 'utf16le')), 'UTF-8'],
  [
    'Latin-1',
    new Uint8Array(Buffer.from('{"tuppers":[{"id":1,"name":"Zoë"}]}', 'latin1')),
    'UTF-8',
  ],
  [
    'a ZIP entry over 100 MB',
    buildZipWithDeclaredSize(['pluralport.json'], MAX_IMPORT_BYTE_LENGTH + 1),
    'too large once unpacked',
  ],
  [
    'ZIP entries over 500 MB in all',
    buildZipWithDeclaredSize([...'abcdef'], MAX_IMPORT_BYTE_LENGTH),
    'too large once unpacked',
  ],
  [
    'a ZIP that understates its size',
    buildZipWithDeclaredSize(['pluralport.json'], 100),
    'too large once unpacked',
  ],
])('names the cause for %s', async (_, content, expectedText) => {
  await expect(readContent(content)).rejects.toMatchObject({
    name: 'ValidationError',
    message: expect.stringContaining(expectedText),
  });
});

it('refuses a file over 100 MB without reading it', async () => {
  const files = { getFileSize: async () => MAX_IMPORT_BYTE_LENGTH + 1, readBytes: jest.fn() };

  await expect(readImportFile(files, '/large.json')).rejects.toThrow('up to 100 MB');
  expect(files.readBytes).not.toHaveBeenCalled();
});

describe('a file saved again', () => {
  const content = buildSimplyPluralExport({
    members: {
      ash: { name: 'Ash', desc: 'One\nTwo', info: { Drink: 'Tea', Food: 'Rice' } },
      zoe: { name: 'Zoë' },
    },
    polls: [{ _id: 'poll', name: 'Walk?', desc: 'Today', votes: { ash: 'yes', zoe: 'no' } }],
  });
  const reverseKeys = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  const serializeWithoutNodeId = (device) =>
    device.serializeRecords().replaceAll(device.store.nodeId, '');

  it.each([
    ['a byte-order mark', `\ufeff${JSON.stringify(content)}`],
    ['CRLF line ends', JSON.stringify(content, null, 2).replaceAll('\n', '\r\n')],
    ['decomposed accents', JSON.stringify(content).normalize('NFD')],
    ['tab indentation', JSON.stringify(content, null, '\t')],
    ['another key order', JSON.stringify(content, reverseKeys)],
  ])('gives the same records with %s', async (_, text) => {
    const reference = new TestImporter();
    await reference.importFile(content);

    await importer.importFile(text);

    expect(serializeWithoutNodeId(importer)).toBe(serializeWithoutNodeId(reference));
  });
});
