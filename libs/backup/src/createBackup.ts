import { getLocalDate, parseInput } from '@covey/domain';
import {
  countStoredRecords,
  encodePayload,
  encodeRecordBatches,
  forEachAttachmentChunk,
  iterateStoredRecords,
  listAttachmentNames,
  purgeExpiredRecords,
  reportProgress,
  type AttachmentStore,
  type RecordStore,
  type TaskControl,
} from '@covey/storage';
import type { BackupDependencies } from './BackupDependencies';
import { BACKUP_RECORD_TYPES } from './format/backupPayloads';
import { BackupWriter } from './format/BackupWriter';
import { newPassphraseInputSchema, type NewPassphraseInput } from './passphraseInput';

export const BACKUP_FILE_EXTENSION = '.coveybackup';
export const BACKUP_MIME_TYPE = 'application/octet-stream';

/** Progress counts a record as 1, and a typical attachment takes as long as this many records. */
const ATTACHMENT_WEIGHT = 200;

export interface CreatedBackup {
  /** In the temporary directory. */
  path: string;
  fileName: string;
  byteLength: number;
  createdAt: string;
  /** The files that records reference but that have not reached this device. */
  missingAttachmentCount: number;
}

type ProgressCounter = (completedWeight: number) => Promise<void>;

/** Writes every record and attachment to an encrypted file. A failure leaves no file. */
export async function createBackup(
  { store, attachments, sodium }: BackupDependencies,
  input: NewPassphraseInput,
  control: TaskControl = {},
): Promise<CreatedBackup> {
  const { passphrase } = parseInput(newPassphraseInputSchema, input);
  const { files } = attachments;
  const createdAt = store.getNow().toISOString();
  const fileName = `covey-${getLocalDate(store.getNow())}${BACKUP_FILE_EXTENSION}`;
  // Another app may still be reading an earlier backup of the same name.
  const outputDirectory = `${files.temporaryDirectory}/${store.generateId()}`;
  const path = `${outputDirectory}/${fileName}`;

  await reportProgress(control, 0);
  try {
    await files.createDirectory(outputDirectory);
    const writer = await BackupWriter.create(sodium, files, path, passphrase);
    await writer.appendPayload(encodePayload({ kind: 'backupStart', createdAt }));
    // The transaction makes sync and purges wait, so that the file is one snapshot.
    const missingAttachmentCount = await store.runBulkTransaction(async (runBatch) => {
      await runBatch(() => purgeExpiredRecords(store));
      const names = listAttachmentNames(store, { includesDeleted: true });
      const totalWeight =
        countStoredRecords(store, BACKUP_RECORD_TYPES) + names.length * ATTACHMENT_WEIGHT;
      const addProgress = createProgressCounter(totalWeight, control);
      await writeRecords(writer, store, addProgress);
      return writeAttachments(writer, attachments, names, addProgress);
    });
    const byteLength = await writer.finishFile();
    return { path, fileName, byteLength, createdAt, missingAttachmentCount };
  } catch (error) {
    await files.deletePath(outputDirectory);
    throw error;
  }
}

function createProgressCounter(totalWeight: number, control: TaskControl): ProgressCounter {
  let weightSum = 0;
  return (completedWeight) => {
    weightSum += completedWeight;
    return reportProgress(control, weightSum / totalWeight);
  };
}

async function writeRecords(
  writer: BackupWriter,
  store: RecordStore,
  addProgress: ProgressCounter,
): Promise<void> {
  for (const batch of encodeRecordBatches(iterateStoredRecords(store, BACKUP_RECORD_TYPES))) {
    await writer.appendPayload(batch.payload);
    await addProgress(batch.records.length);
  }
}

/** Resolves to the number of files that are not on this device. */
async function writeAttachments(
  writer: BackupWriter,
  attachments: AttachmentStore,
  names: string[],
  addProgress: ProgressCounter,
): Promise<number> {
  let missingCount = 0;
  for (const name of names) {
    if ((await attachments.getByteLength(name)) === null) missingCount += 1;
    await forEachAttachmentChunk(attachments, name, (payload) => writer.appendPayload(payload));
    await addProgress(ATTACHMENT_WEIGHT);
  }
  return missingCount;
}
