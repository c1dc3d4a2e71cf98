import {
  applyImport,
  DEFAULT_IMPORT_CHOICES,
  previewImport,
  readImportFile,
  type ImportPreview,
  type ImportReport,
  type ImportSource,
} from '@covey/importers';
import { useAppSession, useDeviceServices } from '@covey/mobile/core';
import { getErrorMessage, useAction, useLongTask, type LongTask } from '@covey/mobile/ui';
import type { TaskControl } from '@covey/storage';
import { useState } from 'react';
import { usePickedFile } from './usePickedFile';

const READ_FAILURE_MESSAGE =
  'Couldn’t open that file. If it’s in cloud storage, download it and try again.';
const IMPORT_FAILURE_MESSAGE =
  'Couldn’t import, so nothing was changed. Check that your phone has free space, then try again.';

export type ImportStep =
  | { name: 'chooseFile' }
  | { name: 'chooseSystem'; sources: ImportSource[] }
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'summary'; source: ImportSource; report: ImportReport };

export interface ImportFlow {
  step: ImportStep;
  /** Why the last action failed, or null. */
  errorMessage: string | null;
  readTask: LongTask;
  importTask: LongTask;
  chooseFile: () => void;
  chooseSystem: (source: ImportSource) => void;
  startImport: (preview: ImportPreview) => void;
}

export function useImportFlow(): ImportFlow {
  const { store, attachments } = useAppSession();
  const { files, haptics, images } = useDeviceServices();
  const readPickedFile = usePickedFile();
  const readTask = useLongTask();
  const importTask = useLongTask();
  const [step, setStep] = useState<ImportStep>({ name: 'chooseFile' });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const [startReading] = useAction(async (readSource: () => Promise<void>) => {
    setErrorMessage(null);
    await readSource().catch((error: unknown) => {
      setStep({ name: 'chooseFile' });
      setErrorMessage(getErrorMessage(error, READ_FAILURE_MESSAGE));
    });
  });

  const showPreview = async (source: ImportSource, control: TaskControl): Promise<void> => {
    const preview = await previewImport(store, source, DEFAULT_IMPORT_CHOICES, control);
    setStep({ name: 'preview', preview });
  };

  const readFile = (path: string): Promise<void> =>
    readTask.runTask(async (control) => {
      setStep({ name: 'chooseFile' });
      const sources = await readImportFile(files, path, control);
      if (sources.length === 1) await showPreview(sources[0], control);
      else setStep({ name: 'chooseSystem', sources });
    });

  const importRecords = (preview: ImportPreview): Promise<void> =>
    importTask.runTask(async (control) => {
      // A stopped or failed import returns to the preview with the user's choices.
      setStep({ name: 'preview', preview });
      const report = await applyImport(preview, { store, attachments, images, ...control });
      haptics.playFeedback('success');
      setStep({ name: 'summary', source: preview.source, report });
    });

  const [startImport] = useAction(async (preview: ImportPreview) => {
    setErrorMessage(null);
    await importRecords(preview).catch(() => setErrorMessage(IMPORT_FAILURE_MESSAGE));
  });

  return {
    step,
    errorMessage,
    readTask,
    importTask,
    chooseFile: () => startReading(() => readPickedFile(readFile)),
    chooseSystem: (source) =>
      startReading(() => readTask.runTask((control) => showPreview(source, control))),
    startImport,
  };
}
