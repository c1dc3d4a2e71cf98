import { derivePassphraseKey } from '@covey/crypto';
import { EPOCH_TIMESTAMP, parseInput, type RecordType, type TypedRecord } from '@covey/domain';
import { reportProgress, type TaskControl } from '@covey/storage';
import type { BackupDependencies } from '../BackupDependencies';
import { forEachPayload, type BackupSource } from '../format/forEachPayload';
import type { BackupFile } from '../format/inspectBackupFile';
import { passphraseInputSchema, type PassphraseInput } from '../passphraseInput';
import { LocalOnlyRecords } from './LocalOnlyRecords';

/** A type without records is absent. */
export type RecordCounts = Partial<Record<RecordType, number>>;

export interface BackupPreview {
  source: BackupSource;
  createdAt: string;
  systemName: string;
  /** Excludes deleted records and custom fronts. */
  recordCounts: RecordCounts;
  attachmentCount: number;
  /** What a replace would delete from this device. */
  localOnlyCounts: RecordCounts;
}

/** Authenticates the whole file and counts its content. It writes nothing. */
export async function previewBackup(
  dependencies: BackupDependencies,
  file: BackupFile,
  input: PassphraseInput,
  control: TaskControl = {},
): Promise<BackupPreview> {
  const { passphrase } = parseInput(passphraseInputSchema, input);
  await reportProgress(control, 0);
  const { salt, parameters } = file.header;
  const key = derivePassphraseKey(dependencies.sodium, passphrase, salt, parameters);

  const localOnlyRecords = new LocalOnlyRecords(dependencies.store);
  const preview: BackupPreview = {
    source: { file, key },
    createdAt: EPOCH_TIMESTAMP,
    systemName: '',
    recordCounts: {},
    attachmentCount: 0,
    localOnlyCounts: {},
  };
  await forEachPayload(dependencies, preview.source, control, (payload) => {
    if (payload.kind === 'backupStart') preview.createdAt = payload.createdAt;
    if (payload.kind === 'attachmentChunk' && payload.isLast) preview.attachmentCount += 1;
    if (payload.kind !== 'records') return;
    for (const backupRecord of payload.records) {
      addToPreview(preview, backupRecord);
      localOnlyRecords.excludeBackupRecord(backupRecord);
    }
  });
  for (const [type, ids] of localOnlyRecords.idsByType) {
    if (ids.size > 0) preview.localOnlyCounts[type] = ids.size;
  }
  return preview;
}

function addToPreview(preview: BackupPreview, { type, record }: TypedRecord): void {
  if (record.deleted || (type === 'Member' && record.isCustomFront)) return;
  if (type === 'System') preview.systemName = record.name;
  else preview.recordCounts[type] = (preview.recordCounts[type] ?? 0) + 1;
}
