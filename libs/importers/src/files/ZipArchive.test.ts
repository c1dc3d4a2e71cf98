import { randomBytes } from 'node:crypto';
import { Zip, ZipDeflate, zipSync } from 'fflate';
import { ZIP_SIGNATURE, ZipArchive } from './ZipArchive';

const CONTENT = new Uint8Array(Buffer.from(randomBytes(100_000).toString('hex')));

const listChunks = (zipBytes) => [...new ZipArchive(zipBytes).streamEntry('export.json')];
const streamAsHex = (zipBytes) => Buffer.concat(listChunks(zipBytes)).toString('hex');
const formatHex = (bytes) => Buffer.from(bytes).toString('hex');

describe('streamEntry', () => {
  it('inflates a large entry in several chunks', () => {
    expect(listChunks(zipSync({ 'export.json': CONTENT })).length).toBeGreaterThan(1);
  });

  it.each([
    ['a deflated entry', {}],
    ['a stored entry', { level: 0 }],
    ['an entry with extra fields', { comment: 'Saved', extra: { 1234: new Uint8Array(9) } }],
  ])('returns the content of %s after another entry', (_, options) => {
    const zipBytes = zipSync({ 'ash.png': new Uint8Array(50), 'export.json': CONTENT }, options);

    expect(streamAsHex(zipBytes)).toBe(formatHex(CONTENT));
  });

  it('reads past a ZIP signature inside the compressed data', () => {
    const content = new Uint8Array([...CONTENT.subarray(0, 99), ...ZIP_SIGNATURE, 1, 2, 3]);
    const zipChunks = [];
    const zip = new Zip((_, chunk) => zipChunks.push(chunk));
    const entry = new ZipDeflate('export.json', { level: 0 });
    zip.add(entry);
    entry.push(content, true);
    zip.end();

    expect(streamAsHex(new Uint8Array(Buffer.concat(zipChunks)))).toBe(formatHex(content));
  });

  it('refuses invalid compressed data', () => {
    const zipBytes = zipSync({ 'export.json': CONTENT });
    zipBytes[30 + 'export.json'.length] = 0xff;

    expect(() => listChunks(zipBytes)).toThrow('ZIP is incomplete');
  });

  it('refuses an entry that inflates past its declared size', () => {
    const zipBytes = Buffer.from(zipSync({ 'export.json': CONTENT }));
    const directoryOffset = zipBytes.readUInt32LE(zipBytes.length - 6);
    zipBytes.writeUInt32LE(CONTENT.length - 1, directoryOffset + 24);

    expect(() => listChunks(new Uint8Array(zipBytes))).toThrow('ZIP is incomplete');
  });
});
