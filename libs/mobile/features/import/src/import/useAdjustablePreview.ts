import {
  addAvatarArchive,
  previewImport,
  type ImportChoices,
  type ImportPreview,
} from '@covey/importers';
import { useDeviceServices, useRecordStore } from '@covey/mobile/core';
import { useAction, useLongTask } from '@covey/mobile/ui';
import { useState } from 'react';
import { usePickedFile } from './usePickedFile';

export interface AdjustablePreview {
  preview: ImportPreview;
  /** Whether `preview.report` is being computed again. */
  isUpdating: boolean;
  changeChoices: (changes: Partial<ImportChoices>) => void;
  addAvatars: () => void;
}

export function useAdjustablePreview(initialPreview: ImportPreview): AdjustablePreview {
  const store = useRecordStore();
  const { files } = useDeviceServices();
  const readPickedFile = usePickedFile();
  const { isRunning, runTask } = useLongTask();
  const [preview, setPreview] = useState(initialPreview);

  const [changeChoices] = useAction((changes: Partial<ImportChoices>) =>
    runTask(async (control) => {
      const choices = { ...preview.choices, ...changes };
      setPreview({ ...preview, choices });
      setPreview(await previewImport(store, preview.source, choices, control));
    }),
  );

  const [addAvatars] = useAction(() =>
    readPickedFile((path) =>
      runTask(async (control) => {
        const source = await addAvatarArchive(preview.source, files, path, control);
        setPreview(await previewImport(store, source, preview.choices, control));
      }),
    ),
  );

  return { preview, isUpdating: isRunning, changeChoices, addAvatars };
}
