import { deriveId, getRecordFields, RECORD_TYPES, type RecordType } from '@covey/domain';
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
const CHOICES = { ...DEFAULT_IMPORT_CHOICES, endsStaleSessions: false };
const CONTENT_TYPES = RECORD_TYPES.filter((type) => type !== 'Device' && type !== 'MemberAlias');

export interface Inspection {
  /** The format of the first file. */
  format: ImportFormat | null;
  recordCounts: Record<string, number>;
  records: Record<string, object[]>;
  warnings: (ImportWarning & { format: ImportFormat })[];
}

/** Returns the live records of `type`, oldest first and without their clocks. */
function listRecords(reader: RecordReader, type: RecordType): object[] {
  return reader.findRecords(type, { orderBy: { createdAt: 'asc' } }).map((record) => ({
    id: record.id,
    ...getRecordFields(record),
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
  }));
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
    const preview = await previewImport(store, source, CHOICES);
    const report = await applyImport(preview, options);
    format ??= source.format;
    warnings.push(...report.warnings.map((warning) => ({ format: source.format, ...warning })));
  }

  return {
    format,
    recordCounts: Object.fromEntries(CONTENT_TYPES.map((type) => [type, store.countRecords(type)])),
    records: Object.fromEntries(CONTENT_TYPES.map((type) => [type, listRecords(store, type)])),
    warnings,
  };
}
