import { deriveId, RECORD_TYPES, ZERO_HLC, type RecordType } from '@covey/domain';
import {
  applyImport,
  DEFAULT_IMPORT_CHOICES,
  previewImport,
  readImportFile,
  type ImportFormat,
  type ImportWarning,
} from '@covey/importers';
import {
  AttachmentStore,
  Database,
  openRecordStore,
  type FileSystem,
  type RecordReader,
} from '@covey/storage';
import { InMemoryEngine } from '../fakes/InMemoryEngine';
import { createFakeImageEncoder } from './createFakeImageEncoder';

const FIXED_TIME = '2027-01-01T00:00:00.000Z';
const CONTENT_TYPES = RECORD_TYPES.filter((type) => type !== 'Device' && type !== 'MemberAlias');

interface Inspection {
  /** The format of the first file. */
  format: ImportFormat | null;
  recordCounts: Record<string, number>;
  records: Record<string, object[]>;
  warnings: (ImportWarning & { format: ImportFormat })[];
}

/** Returns the live records of `type`, oldest first, without unchanged defaults other than System. */
function listRecords(reader: RecordReader, type: RecordType): object[] {
  return reader
    .findRecords(type, { orderBy: { createdAt: 'asc' } })
    .filter(({ hlc }) => type === 'System' || hlc !== ZERO_HLC)
    .map(({ fieldHlcs, purgeAt, ...record }) => record);
}

/** Imports the files at `paths`, in order, into an empty database. The result is deterministic. */
export async function inspectFiles(files: FileSystem, paths: string[]): Promise<Inspection> {
  let idCount = 0;
  const generateId = (): string => deriveId('inspect', (idCount += 1));
  const store = openRecordStore(new Database(new InMemoryEngine()), {
    getNow: () => new Date(FIXED_TIME),
    generateId,
  });
  const options = {
    store,
    attachments: new AttachmentStore(files, generateId),
    images: createFakeImageEncoder(files),
  };

  let format: Inspection['format'] = null;
  const warnings: Inspection['warnings'] = [];
  for (const path of paths) {
    const [source] = await readImportFile(files, path);
    const preview = await previewImport(store, source, DEFAULT_IMPORT_CHOICES);
    const report = await applyImport(preview, options);
    format ??= source.format;
    warnings.push(...report.warnings.map((warning) => ({ format: source.format, ...warning })));
  }

  const entries = CONTENT_TYPES.map((type) => [type, listRecords(store, type)] as const);
  return {
    format,
    recordCounts: Object.fromEntries(entries.map(([type, records]) => [type, records.length])),
    records: Object.fromEntries(entries),
    warnings,
  };
}
