import type { TypedRecord } from '@covey/domain';
import {
  listAttachmentNames,
  mergeLocalRecord,
  purgeExpiredRecords,
  reconcileOpenSessions,
  resetSystemToDefaults,
  type BatchRunner,
} from '@covey/storage';
import type { BackupDependencies } from '../BackupDependencies';
import { forEachPayload, type BackupSource } from '../format/forEachPayload';
import { reportProgress, scaleProgress, type ProgressOptions } from '../progress';
import { LocalOnlyRecords } from './LocalOnlyRecords';
import type { BackupPreview, RecordCounts } from './previewBackup';
import { deleteLocalOnlyRecords, replaceRecord } from './replaceRecords';

export type RestoreMode = 'merge' | 'replace';

interface RestoreContext extends BackupDependencies {
  runBatch: BatchRunner;
}

/** Applies a previewed backup in one transaction. A failure or cancellation changes no record. */
export function restoreBackup(
  dependencies: BackupDependencies,
  preview: BackupPreview,
  mode: RestoreMode,
  options: ProgressOptions = {},
): Promise<void> {
  const { store } = dependencies;
  const applyBackup = mode === 'merge' ? mergeBackup : replaceWithBackup;

  return store.runBulkTransaction(async (runBatch) => {
    await reportProgress(options, 0);
    await applyBackup({ ...dependencies, runBatch }, preview, options);
    await runBatch(() => {
      purgeExpiredRecords(store);
      reconcileOpenSessions(store);
    });
    await reportProgress(options, 1);
  });
}

async function mergeBackup(
  context: RestoreContext,
  { source }: BackupPreview,
  options: ProgressOptions,
): Promise<void> {
  const { store, runBatch } = context;
  // Otherwise a system name typed during onboarding would be newer than the backup's.
  const hasMembers = store.countRecords('Member', { isCustomFront: false }) > 0;
  if (!hasMembers) await runBatch(() => resetSystemToDefaults(store));

  await applyPayloads(context, source, options, (record) => mergeLocalRecord(store, record));
}

async function replaceWithBackup(
  context: RestoreContext,
  { source, recordCounts, localOnlyCounts }: BackupPreview,
  options: ProgressOptions,
): Promise<void> {
  const { store, runBatch } = context;
  const localOnlyRecords = new LocalOnlyRecords(store);
  const readCount = sumCounts(recordCounts);
  const readFraction = readCount / Math.max(1, readCount + sumCounts(localOnlyCounts));

  await applyPayloads(context, source, scaleProgress(options, 0, readFraction), (record) => {
    replaceRecord(store, record);
    localOnlyRecords.excludeBackupRecord(record);
  });
  await deleteLocalOnlyRecords(
    store,
    localOnlyRecords,
    runBatch,
    scaleProgress(options, readFraction, 1),
  );
}

function applyPayloads(
  context: RestoreContext,
  source: BackupSource,
  options: ProgressOptions,
  applyRecord: (record: TypedRecord) => void,
): Promise<void> {
  const { store, attachments, runBatch } = context;
  let referencedNames: Set<string> | undefined;

  return forEachPayload(context, source, options, async (payload) => {
    if (payload.kind === 'records') await runBatch(() => payload.records.forEach(applyRecord));
    if (payload.kind !== 'attachmentChunk') return;

    // Every record precedes the first attachment. A merge refills a record that was deleted
    // forever, and purging it now keeps its file out too.
    referencedNames ??= await runBatch(() => {
      purgeExpiredRecords(store);
      return new Set(listAttachmentNames(store, { includesDeleted: true }));
    });
    const { name, offset, bytes, isLast } = payload;
    if (referencedNames.has(name)) await attachments.writeChunk(name, offset, bytes, isLast);
  });
}

function sumCounts(counts: RecordCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}
