import { WRITE_BATCH_SIZE, type BatchRunner } from '@covey/storage';
import type { ImportAsset, ImportRecord } from '../normalizer/ImportRecord';
import type { NormalizerContext } from '../normalizer/NormalizerContext';
import { normalizeSource } from '../normalizer/normalizeSource';
import { iterateBatches } from '../parsing/collections';
import { ReportBuilder, type ImportReport } from '../report/ReportBuilder';
import { attachFile, type FileAttachment } from './attachFile';
import { WritePlanner, type PlannedWrite } from './WritePlanner';

/** Represents a file that is not stored yet. */
export const PLACEHOLDER_ATTACHMENT: FileAttachment = {
  kind: 'image',
  path: '',
  aspectRatio: null,
};

/** The effects of an import. A preview passes ones that store nothing. */
interface ImportEffects {
  storeAsset: (asset: ImportAsset, upcomingAssets: ImportAsset[]) => Promise<FileAttachment | null>;
  saveRecord: (record: ImportRecord, write: PlannedWrite) => void;
  runBatch: BatchRunner;
}

/** Returns the assets of new records, and of stored records that never had one. */
function listNeededAssets(planner: WritePlanner, records: ImportRecord[]): ImportAsset[] {
  return records.flatMap((record) => {
    if (!record.asset) return [];
    const write = planner.planWrite(attachFile(record, PLACEHOLDER_ATTACHMENT));
    const isFileAdded =
      write.action === 'extend' && ('avatarPath' in write.values || 'attachment' in write.values);
    return write.action === 'insert' || isFileAdded ? record.asset : [];
  });
}

/** The one pass that both the preview and the import make, so that their reports agree. */
export async function processRecords(
  context: NormalizerContext,
  effects: ImportEffects,
): Promise<ImportReport> {
  const planner = new WritePlanner(context.reader);
  const reportBuilder = new ReportBuilder(context);

  for (const records of iterateBatches(normalizeSource(context), WRITE_BATCH_SIZE)) {
    const assets = listNeededAssets(planner, records);
    const attachments = new Map<ImportAsset, FileAttachment | null>();
    for (const [index, asset] of assets.entries()) {
      const attachment = await effects.storeAsset(asset, assets.slice(index + 1));
      attachments.set(asset, attachment);
      if (attachment === null) context.warnings.addWarning('unreadableAsset');
      else reportBuilder.countAddition('Attachment');
    }

    await effects.runBatch(() => {
      for (const normalizedRecord of records) {
        const { asset } = normalizedRecord;
        const attachment = asset ? attachments.get(asset) : undefined;
        const record =
          attachment === undefined ? normalizedRecord : attachFile(normalizedRecord, attachment);
        const write = planner.planWrite(record);
        effects.saveRecord(record, write);
        reportBuilder.countWrite(record, write);
      }
    });
  }
  return reportBuilder.buildReport();
}
