import {
  listAttachmentNames,
  mergeLocalRecord,
  purgeExpiredRecords,
  reconcileOpenSessions,
  resetSystemToDefaults,
  type RecordStore,
} from '@covey/storage';
import type { BackupDependencies } from '../BackupDependencies';
import { forEachPayload } from '../format/forEachPayload';
import type { ProgressOptions } from '../progress';
import { LocalOnlyRecords } from './LocalOnlyRecords';
import type { BackupPreview } from './previewBackup';
import { deleteLocalOnlyRecords, replaceRecord } from './replaceRecords';

export type RestoreMode = 'merge' | 'replace';

/** Applies a previewed backup in one transaction. A failure or cancellation changes no record. */
export function restoreBackup(
  dependencies: BackupDependencies,
  { source }: BackupPreview,
  mode: RestoreMode,
  options: ProgressOptions = {},
): Promise<void> {
  const { store, attachments } = dependencies;
  const applyRecord = mode === 'replace' ? replaceRecord : mergeLocalRecord;

  return store.runBulkTransaction(async (runBatch) => {
    const localOnlyRecords = mode === 'replace' ? new LocalOnlyRecords(store) : null;
    // Otherwise a system name typed during onboarding would be newer than the backup's.
    const hasMembers = store.countRecords('Member', { isCustomFront: false }) > 0;
    if (mode === 'merge' && !hasMembers) await runBatch(() => resetSystemToDefaults(store));

    let referencedNames: Set<string> | undefined;
    await forEachPayload(dependencies, source, options, async (payload) => {
      if (payload.kind === 'records') {
        await runBatch(() => {
          for (const backupRecord of payload.records) {
            applyRecord(store, backupRecord);
            localOnlyRecords?.excludeBackupRecord(backupRecord);
          }
        });
      } else if (payload.kind === 'attachmentChunk') {
        // Every record precedes the first attachment.
        referencedNames ??= await runBatch(() => purgeAndListAttachments(store));
        const { name, offset, bytes, isLast } = payload;
        if (referencedNames.has(name)) await attachments.writeChunk(name, offset, bytes, isLast);
      }
    });

    if (localOnlyRecords !== null) await deleteLocalOnlyRecords(store, localOnlyRecords, runBatch);
    await runBatch(() => {
      purgeExpiredRecords(store);
      reconcileOpenSessions(store);
    });
  });
}

/** A merge refills a record that was deleted forever. Purging it first keeps its file out too. */
function purgeAndListAttachments(store: RecordStore): Set<string> {
  purgeExpiredRecords(store);
  return new Set(listAttachmentNames(store, { includesDeleted: true }));
}
