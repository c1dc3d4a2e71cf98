import type { BatchRunner } from '@covey/storage';
import type { ImportAsset, ImportRecord } from '../normalizer/ImportRecord';
import type { NormalizerContext } from '../normalizer/NormalizerContext';
import { normalizeSource } from '../normalizer/normalizeSource';
import { iterateBatches } from '../parsing/collections';
import { ImportTally, type ImportReport } from '../report/ImportTally';
import { attachFile, type FileAttachment } from './attachFile';
import { WritePlanner, type PlannedWrite } from './WritePlanner';

const BATCH_SIZE = 250;

/** Takes the place of a file that is not stored yet. */
export const PLACEHOLDER_ATTACHMENT: FileAttachment = {
  kind: 'image',
  path: '',
  aspectRatio: null,
};

/** The effects of an import. A preview passes ones that store nothing. */
export interface ImportEffects {
  storeAsset: (asset: ImportAsset, upcomingAssets: ImportAsset[]) => Promise<FileAttachment | null>;
  saveRecord: (record: ImportRecord, write: PlannedWrite) => void;
  runBatch: BatchRunner;
}

/** Returns the assets of new records, and the avatars of stored members who never had one. */
function listNeededAssets(planner: WritePlanner, records: ImportRecord[]): ImportAsset[] {
  return records.flatMap((record) => {
    if (!record.asset) return [];
    const write = planner.planWrite(attachFile(record, PLACEHOLDER_ATTACHMENT));
    const isNeeded =
      write.action === 'insert' || (write.action === 'extend' && 'avatarPath' in write.values);
    return isNeeded ? record.asset : [];
  });
}

/** The one pass that both the preview and the import make, so that their reports agree. */
export async function processRecords(
  context: NormalizerContext,
  effects: ImportEffects,
): Promise<ImportReport> {
  const planner = new WritePlanner(context.reader);
  const tally = new ImportTally(context);

  for (const records of iterateBatches(normalizeSource(context), BATCH_SIZE)) {
    const assets = listNeededAssets(planner, records);
    const attachments = new Map<ImportAsset, FileAttachment | null>();
    for (const [index, asset] of assets.entries()) {
      const attachment = await effects.storeAsset(asset, assets.slice(index + 1));
      attachments.set(asset, attachment);
      if (attachment === null) context.warnings.addWarning('unreadableAsset');
      else tally.countAddition('Attachment');
    }

    await effects.runBatch(() => {
      for (const bareRecord of records) {
        const { asset } = bareRecord;
        const record = asset ? attachFile(bareRecord, attachments.get(asset) ?? null) : bareRecord;
        const write = planner.planWrite(record);
        effects.saveRecord(record, write);
        tally.countWrite(record, write);
      }
    });
  }
  return tally.buildReport();
}
