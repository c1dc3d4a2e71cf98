import { compareStrings, ValidationError } from '@covey/domain';
import { yieldToEventLoop, type FileSystem } from '@covey/storage';
import { parseImportJson } from '../formats/parseImportJson';
import { parseAvatarArchive } from '../formats/simply-plural/parseAvatarArchive';
import { REFUSAL_TEXTS } from '../report/refusalTexts';
import { WarningCounter } from '../report/WarningCounter';
import type { ImportSource } from '../source/ImportSource';
import { RecordIdMap } from '../source/RecordIdMap';
import { decodeJson } from './decodeJson';
import { MAX_IMPORT_BYTE_LENGTH, MEBIBYTE } from './limits';
import { isZipFile, ZipArchive } from './ZipArchive';

// The phone's file API returns base64, so one read of a whole file would hold it three times.
const READ_CHUNK_BYTE_LENGTH = MEBIBYTE;
const PLURALPORT_PATH_PATTERN = /(^|\/)(openplural|pluralport)\.json$/;

export type FileReader = Pick<FileSystem, 'getFileSize' | 'readBytes'>;

async function readFileBytes(files: FileReader, path: string): Promise<Uint8Array> {
  const byteLength = await files.getFileSize(path);
  if (byteLength === null) throw new Error(`No file exists at path ${path}`);
  if (byteLength > MAX_IMPORT_BYTE_LENGTH) throw new ValidationError(REFUSAL_TEXTS.fileTooLarge);

  const bytes = new Uint8Array(byteLength);
  for (let position = 0; position < byteLength; position += READ_CHUNK_BYTE_LENGTH) {
    bytes.set(await files.readBytes(path, position, READ_CHUNK_BYTE_LENGTH), position);
  }
  return bytes;
}

function createSource(fields: Omit<ImportSource, 'recordIds'>): ImportSource {
  return { ...fields, recordIds: new RecordIdMap(fields.data.app, fields.data.system.id) };
}

function parseJsonFile(
  bytes: Uint8Array,
  archive: ZipArchive | null = null,
  archiveDirectory = '',
): ImportSource {
  const parserWarnings = new WarningCounter();
  const { format, data } = parseImportJson(decodeJson(bytes), parserWarnings);
  return createSource({ format, data, parserWarnings, archive, archiveDirectory });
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

function parseArchive(archive: ZipArchive): ImportSource[] {
  const documentPaths = listDocumentPaths(archive);
  if (documentPaths.length === 0) {
    const data = parseAvatarArchive(archive.listPaths());
    if (data === null) return [];
    const parserWarnings = new WarningCounter();
    return [
      createSource({
        format: 'simply-plural-avatars',
        data,
        parserWarnings,
        archive,
        archiveDirectory: '',
      }),
    ];
  }
  return documentPaths.map((path) => {
    const bytes = archive.readEntry(path);
    if (bytes === null) throw new ValidationError(REFUSAL_TEXTS.damagedArchive);
    return parseJsonFile(bytes, archive, getDirectory(path));
  });
}

/**
 * Resolves to one source for each system in the file at `path`. Rejects with a `ValidationError`
 * that names the cause if the file cannot be imported.
 */
export async function readImportFile(
  files: FileReader,
  path: string,
): Promise<[ImportSource, ...ImportSource[]]> {
  const bytes = await readFileBytes(files, path);
  await yieldToEventLoop();
  const [firstSource, ...otherSources] = isZipFile(bytes)
    ? parseArchive(new ZipArchive(bytes))
    : [parseJsonFile(bytes)];
  if (firstSource === undefined) throw new ValidationError(REFUSAL_TEXTS.unknownFormat);
  return [firstSource, ...otherSources];
}

/** Resolves to a Simply Plural `source` together with the avatar ZIP at `path`. */
export async function addAvatarArchive(
  source: ImportSource,
  files: FileReader,
  path: string,
): Promise<ImportSource> {
  const [{ format, archive, archiveDirectory }] = await readImportFile(files, path);
  if (format !== 'simply-plural-avatars') throw new ValidationError(REFUSAL_TEXTS.notAvatarArchive);
  return { ...source, archive, archiveDirectory };
}
