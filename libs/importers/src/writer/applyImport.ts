import {
  applyPurge,
  buildRecord,
  createImportHlc,
  EPOCH_TIMESTAMP,
  type RecordType,
} from '@covey/domain';
import {
  reconcileOpenSessions,
  throwIfCancelled,
  type AttachmentStore,
  type RecordStore,
  type TaskControl,
} from '@covey/storage';
import { formatOptionalTime, formatTime, type ImportRecord } from '../normalizer/ImportRecord';
import { NormalizerContext } from '../normalizer/NormalizerContext';
import type { ImportReport } from '../report/ReportBuilder';
import { AssetWriter, type ImageEncoder } from './AssetWriter';
import { ASSET_STEP_COUNT, type ImportPreview } from './previewImport';
import { processRecords } from './processRecords';

export interface ImportOptions extends TaskControl {
  store: RecordStore;
  attachments: AttachmentStore;
  images: ImageEncoder;
}

/** The import clock loses to every user write, so an edit or deletion on any device wins. */
function insertRecord(store: RecordStore, record: ImportRecord, now: number): void {
  const { type, id, fields } = record;
  const createdAt = formatTime(record.time ?? now);
  const metadata = {
    id,
    createdAt,
    updatedAt: formatOptionalTime(record.editedAt) ?? createdAt,
    hlc: createImportHlc(store.nodeId),
  };
  const current = record.isTombstone
    ? applyPurge(
        type,
        buildRecord<RecordType>(type, fields, {
          ...metadata,
          deleted: true,
          purgeAt: EPOCH_TIMESTAMP,
        }),
      )
    : buildRecord<RecordType>(type, fields, metadata);
  store.saveChange({ type, previous: null, current });
}

/**
 * Imports what `preview` describes, in one transaction. If it fails or is cancelled, it rejects and
 * leaves the records and files as they were.
 */
export async function applyImport(
  { source, choices, stepCount }: ImportPreview,
  { store, attachments, images, ...control }: ImportOptions,
): Promise<ImportReport> {
  const assetWriter = new AssetWriter(source.archive, attachments, images);
  const now = store.getNow().getTime();
  let completedStepCount = 0;
  const reportCompletedSteps = (): void => {
    control.onProgress?.(Math.min(1, completedStepCount / stepCount));
    throwIfCancelled(control);
  };

  try {
    return await store.runBulkTransaction(async (runBatch) => {
      const report = await processRecords(new NormalizerContext(source, choices, store, now), {
        storeAsset: (asset, upcomingAssets) => {
          reportCompletedSteps();
          completedStepCount += ASSET_STEP_COUNT;
          return assetWriter.storeAsset(asset, upcomingAssets);
        },
        saveRecord: (record, write) => {
          completedStepCount += 1;
          if (write.action === 'insert') insertRecord(store, record, now);
          if (write.action === 'extend') {
            store.updateRecordAutomatically<RecordType>(record.type, record.id, write.values);
          }
        },
        runBatch: (writeBatch) => {
          reportCompletedSteps();
          return runBatch(writeBatch);
        },
      });
      await runBatch(() => reconcileOpenSessions(store));
      reportCompletedSteps();
      return report;
    });
  } catch (error) {
    await assetWriter.deleteStoredFiles();
    throw error;
  }
}
