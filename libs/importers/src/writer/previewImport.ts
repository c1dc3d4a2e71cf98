import {
  throwIfCancelled,
  yieldToEventLoop,
  type RecordStore,
  type TaskControl,
} from '@covey/storage';
import { NormalizerContext, type ImportChoices } from '../normalizer/NormalizerContext';
import type { ImportReport } from '../report/ReportBuilder';
import type { ImportSource } from '../source/ImportSource';
import { PLACEHOLDER_ATTACHMENT, processRecords } from './processRecords';

/** In the progress, storing a record is one step and storing an asset is this many. */
export const ASSET_STEP_COUNT = 100;

export interface ImportPreview {
  source: ImportSource;
  choices: ImportChoices;
  report: ImportReport;
  stepCount: number;
}

/** Reports what importing `source` would do. It writes nothing. */
export async function previewImport(
  store: RecordStore,
  source: ImportSource,
  choices: ImportChoices,
  control: Pick<TaskControl, 'signal'> = {},
): Promise<ImportPreview> {
  const context = new NormalizerContext(source, choices, store, store.getNow().getTime());
  let stepCount = 0;
  const report = await processRecords(context, {
    storeAsset: () => {
      stepCount += ASSET_STEP_COUNT;
      return Promise.resolve(PLACEHOLDER_ATTACHMENT);
    },
    saveRecord: () => {
      stepCount += 1;
    },
    runBatch: async (planBatch) => {
      await yieldToEventLoop();
      throwIfCancelled(control);
      return planBatch();
    },
  });
  return { source, choices, report, stepCount };
}
