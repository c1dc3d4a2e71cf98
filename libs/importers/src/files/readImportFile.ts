import { compareStrings, ValidationError } from '@covey/domain';
import {
  throwIfCancelled,
  yieldToEventLoop,
  type FileSystem,
  type TaskControl,
} from '@covey/storage';
import { parseImportJson } from '../formats/parseImportJson';
import { parseAvatarArchive } from '../formats/simply-plural/parseAvatarArchive';
import { REFUSAL_TEXTS } from '../report/refusalTexts';
import { WarningCounter } from '../report/WarningCounter';
import type { ImportSource } from '../source/ImportSource';
import { RecordIdMap } from '../source/RecordIdMap';
import type { ByteChunks } from './decodeJson';
import { MAX_IMPORT_BYTE_LENGTH, MEBIBYTE } from './limits';
import { isZipFile, ZIP_SIGNATURE, ZipArchive } from './ZipArchive';

const CHUNK_BYTE_LENGTH = MEBIBYTE / 4;
const PLURALPORT_PATH_PATTERN = /(^|\/)(openplural|pluralport)\.json$/;

function* iterateChunks(
  byteLength: number,
  readChunk: (position: number) => Uint8Array | Promise<Uint8Array>,
  control: TaskControl,
): ByteChunks {
  for (let position = 0; position < byteLength; position += CHUNK_BYTE_LENGTH) {
    throwIfCancelled(control);
    yield yieldToEventLoop().then(() => readChunk(position));
  }
}

function* iterateEntryChunks(archive: ZipArchive, path: string, control: TaskControl): ByteChunks {
  for (const bytes of archive.streamEntry(path)) {
    yield* iterateChunks(
      bytes.length,
      (position) => bytes.subarray(position, position + CHUNK_BYTE_LENGTH),
      control,
    );
  }
}

async function joinChunks(chunks: ByteChunks, byteLength: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteLength);
  let position = 0;
  for (const chunk of chunks) {
    bytes.set(await chunk, position);
    position += CHUNK_BYTE_LENGTH;
  }
  return bytes;
}

function createSource(
  fields: Pick<ImportSource, 'format' | 'data'> & Partial<ImportSource>,
): ImportSource {
  const recordIds = new RecordIdMap(fields.data.app, fields.data.system.id);
  return {
    recordIds,
    parserWarnings: new WarningCounter(),
    archive: null,
    archiveDirectory: '',
    ...fields,
  };
}

async function parseJsonFile(chunks: ByteChunks): Promise<ImportSource> {
  const parserWarnings = new WarningCounter();
  return createSource({
    ...(await parseImportJson(chunks, parserWarnings)),
    parserWarnings,
  });
}

async function parseJsonEntry(
  archive: ZipArchive,
  path: string,
  control: TaskControl,
): Promise<ImportSource> {
  try {
    return await parseJsonFile(iterateEntryChunks(archive, path, control));
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    // A damaged entry can yield invalid JSON first. Inflating all of it throws the actual cause.
    for (const chunk of iterateEntryChunks(archive, path, control)) await chunk;
    throw error;
  }
}

function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/** Returns one PluralPort document per directory, or else the only JSON file of a zipped export. */
function listDocumentPaths(archive: ZipArchive): string[] {
  const jsonPaths = archive
    .listPaths()
    .filter((path) => path.endsWith('.json') && !path.startsWith('__MACOSX/'))
    .sort(compareStrings);
  const pluralPortPaths = jsonPaths.filter((path) => PLURALPORT_PATH_PATTERN.test(path));
  if (pluralPortPaths.length === 0) return jsonPaths.length === 1 ? jsonPaths : [];
  return [...new Map(pluralPortPaths.map((path) => [getDirectory(path), path])).values()];
}

async function parseArchive(archive: ZipArchive, control: TaskControl): Promise<ImportSource[]> {
  const documentPaths = listDocumentPaths(archive);
  if (documentPaths.length === 0) {
    const data = parseAvatarArchive(archive.listPaths());
    if (data === null) return [];
    // A ZIP that was unpacked and compressed again has its images in a directory.
    const archiveDirectory = getDirectory(data.avatars?.[0]?.asset.entryPaths?.[0] ?? '');
    return [createSource({ format: 'simply-plural-avatars', data, archive, archiveDirectory })];
  }

  const sources: ImportSource[] = [];
  for (const path of documentPaths) {
    sources.push({
      ...(await parseJsonEntry(archive, path, control)),
      archive,
      archiveDirectory: getDirectory(path),
    });
  }
  return sources;
}

/**
 * Resolves to one source for each system in the file at `path`. Rejects with a `ValidationError`
 * that names the cause if the file cannot be imported.
 */
export async function readImportFile(
  files: FileSystem,
  path: string,
  control: TaskControl = {},
): Promise<[ImportSource, ...ImportSource[]]> {
  const byteLength = await files.getFileSize(path);
  if (byteLength === null) throw new Error(`No file exists at path ${path}`);
  if (byteLength > MAX_IMPORT_BYTE_LENGTH) throw new ValidationError(REFUSAL_TEXTS.fileTooLarge);

  const chunks = iterateChunks(
    byteLength,
    (position) => files.readBytes(path, position, CHUNK_BYTE_LENGTH),
    control,
  );
  const leadingBytes = await files.readBytes(path, 0, ZIP_SIGNATURE.length);
  const [firstSource, ...otherSources] = isZipFile(leadingBytes)
    ? await parseArchive(new ZipArchive(await joinChunks(chunks, byteLength)), control)
    : [await parseJsonFile(chunks)];
  if (firstSource === undefined) throw new ValidationError(REFUSAL_TEXTS.unknownFormat);
  return [firstSource, ...otherSources];
}

/** Resolves to a Simply Plural `source` together with the avatar ZIP at `path`. */
export async function addAvatarArchive(
  source: ImportSource,
  files: FileSystem,
  path: string,
  control?: TaskControl,
): Promise<ImportSource> {
  const [{ format, archive, archiveDirectory }] = await readImportFile(files, path, control);
  if (format !== 'simply-plural-avatars') throw new ValidationError(REFUSAL_TEXTS.notAvatarArchive);
  return { ...source, archive, archiveDirectory };
}
