import { DEFAULT_SYSTEM, type TypedRecord } from '@covey/domain';
import {
  getSystem,
  listAttachmentNames,
  mergeLocalRecord,
  purgeExpiredRecords,
  reconcileOpenSessions,
  reportProgress,
  scaleProgress,
  type BatchRunner,
  type TaskControl,
} from '@covey/storage';
import type { BackupDependencies } from '../BackupDependencies';
import { forEachPayload, type BackupSource } from '../format/forEachPayload';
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
  control: TaskControl = {},
): Promise<void> {
  const { store } = dependencies;
  const applyBackup = mode === 'merge' ? mergeBackup : replaceWithBackup;

  return store.runBulkTransaction(async (runBatch) => {
    await reportProgress(control, 0);
    await applyBackup({ ...dependencies, runBatch }, preview, control);
    await runBatch(() => {
      purgeExpiredRecords(store);
      reconcileOpenSessions(store);
    });
    await reportProgress(control, 1);
  });
}

async function mergeBackup(
  context: RestoreContext,
  { source }: BackupPreview,
  control: TaskControl,
): Promise<void> {
  const { store, runBatch } = context;
  // Otherwise a system name typed during onboarding would be newer than the backup's.
  const hasMembers = store.countRecords('Member', { isCustomFront: false }) > 0;
  if (!hasMembers) {
    // The reset is queued like any change, so a paired device with newer settings sends them again.
    await runBatch(() =>
      store.saveChange({ type: 'System', previous: getSystem(store), current: DEFAULT_SYSTEM }),
    );
  }

  await applyPayloads(context, source, control, (record) => mergeLocalRecord(store, record));
}

async function replaceWithBackup(
  context: RestoreContext,
  { source, recordCounts, localOnlyCounts }: BackupPreview,
  control: TaskControl,
): Promise<void> {
  const { store, runBatch } = context;
  const localOnlyRecords = new LocalOnlyRecords(store);
  const readCount = sumCounts(recordCounts);
  const readFraction = readCount / Math.max(1, readCount + sumCounts(localOnlyCounts));

  await applyPayloads(context, source, scaleProgress(control, 0, readFraction), (record) => {
    replaceRecord(store, record);
    localOnlyRecords.excludeBackupRecord(record);
  });
  await deleteLocalOnlyRecords(
    store,
    localOnlyRecords,
    runBatch,
    scaleProgress(control, readFraction, 1),
  );
}

function applyPayloads(
  context: RestoreContext,
  source: BackupSource,
  control: TaskControl,
  applyRecord: (record: TypedRecord) => void,
): Promise<void> {
  const { store, attachments, runBatch } = context;
  let referencedNames: Set<string> | undefined;

  return forEachPayload(context, source, control, async (payload) => {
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
