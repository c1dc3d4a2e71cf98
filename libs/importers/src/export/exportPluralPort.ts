import type { RecordType } from '@covey/domain';
import {
  listAttachmentNames,
  reportProgress,
  type AttachmentStore,
  type RecordStore,
  type TaskControl,
} from '@covey/storage';
import { strToU8 as encodeUtf8 } from 'fflate';
import { MAX_IMPORT_BYTE_LENGTH } from '../files/limits';
import { iterateBatches } from '../parsing/collections';
import { buildPluralPortDocument } from './buildPluralPortDocument';
import { iterateJsonText } from './iterateJsonText';
import { getAssetEntryPath } from './listAssetRows';
import { ZipFileWriter } from './ZipFileWriter';

const BATCH_SIZE = 1000;
const STREAMED_TYPES: RecordType[] = [
  'FrontSession',
  'FrontComment',
  'Note',
  'Message',
  'SleepLog',
];

export interface ExportOptions extends TaskControl {
  store: RecordStore;
  attachments: AttachmentStore;
  appVersion: string;
}

export interface ExportResult {
  /** Attachments that records reference but that have not synced to this device. */
  missingAttachmentCount: number;
  isOverImportLimit: boolean;
}

async function readAttachmentSizes(
  attachments: AttachmentStore,
  names: string[],
): Promise<Map<string, number>> {
  const byteLengthsByName = new Map<string, number>();
  for (const name of names) {
    const byteLength = await attachments.getByteLength(name);
    if (byteLength !== null) byteLengthsByName.set(name, byteLength);
  }
  return byteLengthsByName;
}

async function writeArchive(writer: ZipFileWriter, options: ExportOptions): Promise<ExportResult> {
  const { store, attachments, appVersion } = options;
  const referencedNames = listAttachmentNames(store, { includesDeleted: false });
  const byteLengthsByName = await readAttachmentSizes(attachments, referencedNames);
  const attachmentNames = [...byteLengthsByName.keys()];
  const document = buildPluralPortDocument(store, {
    appVersion,
    now: store.getNow(),
    attachmentNames,
  });

  const rowCount = STREAMED_TYPES.reduce((sum, type) => sum + store.countRecords(type), 0);
  const totalStepCount = rowCount + attachmentNames.length;
  let completedStepCount = 0;
  const completeSteps = (stepCount: number): Promise<void> => {
    completedStepCount += stepCount;
    return reportProgress(options, Math.min(1, completedStepCount / totalStepCount));
  };

  let documentByteLength = 0;
  await writer.addCompressedEntry('pluralport.json', async (writeChunk) => {
    for (const texts of iterateBatches(iterateJsonText(document), BATCH_SIZE)) {
      const bytes = encodeUtf8(texts.join(''));
      documentByteLength += bytes.length;
      await writeChunk(bytes);
      await completeSteps(texts.length);
    }
  });
  for (const [name, byteLength] of byteLengthsByName) {
    const bytes = await attachments.files.readBytes(attachments.getPath(name), 0, byteLength);
    await writer.addStoredEntry(getAssetEntryPath(name), bytes);
    await completeSteps(1);
  }
  const archiveByteLength = await writer.closeFile();

  return {
    missingAttachmentCount: referencedNames.length - attachmentNames.length,
    isOverImportLimit: Math.max(archiveByteLength, documentByteLength) > MAX_IMPORT_BYTE_LENGTH,
  };
}

/** Writes an unencrypted PluralPort ZIP to `path`. A failed or cancelled export leaves no file. */
export async function exportPluralPort(
  path: string,
  options: ExportOptions,
): Promise<ExportResult> {
  const { files } = options.attachments;
  await files.deletePath(path);
  try {
    // The transaction makes sync and purges wait, so that the file is one snapshot.
    return await options.store.runBulkTransaction(() =>
      writeArchive(new ZipFileWriter(files, path), options),
    );
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}
