import { restoreBackup, type BackupPreview, type RestoreMode } from '@covey/backup';
import { useDeviceServices, useDeviceSetting, useRecordStore } from '@covey/mobile/core';
import {
  Button,
  LongTaskScreen,
  Notice,
  Screen,
  ScrollContent,
  useAction,
  useLongTask,
} from '@covey/mobile/ui';
import { hasContentToMerge } from '@covey/storage';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useBackupDependencies } from '../useBackupDependencies';
import { BackupContentsCard } from './BackupContentsCard';
import { RestoreModeSection } from './RestoreModeSection';
import { useReplaceConfirmation } from './useReplaceConfirmation';

const BUTTON_LABELS: Record<RestoreMode, string> = {
  merge: 'Merge backup',
  replace: 'Replace with backup',
};
const FAILURE_MESSAGE =
  'Couldn’t restore, so nothing has changed. Check that your phone has free space, then try again.';

export interface PreviewStepProps {
  preview: BackupPreview;
  onRestored: () => void;
}

export function PreviewStep({ preview, onRestored }: PreviewStepProps): React.JSX.Element {
  const store = useRecordStore();
  const { haptics } = useDeviceServices();
  const [, setLastBackupAt] = useDeviceSetting('lastBackupAt');
  const confirmReplace = useReplaceConfirmation(preview);
  const dependencies = useBackupDependencies();
  const task = useLongTask();
  const [hasContent] = useState(() => hasContentToMerge(store));
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [hasFailed, setHasFailed] = useState(false);

  const [startRestore] = useAction(async () => {
    if (mode === 'replace' && !(await confirmReplace())) return;
    setHasFailed(false);
    await task
      .runTask(async (options) => {
        await restoreBackup(dependencies, preview, mode, options);
        onRestored();
        haptics.playFeedback('success');
        if (!hasContent) setLastBackupAt(preview.createdAt);
      })
      .catch(() => setHasFailed(true));
  });

  if (task.isRunning) {
    return (
      <LongTaskScreen
        icon={ArchiveRestore}
        title="Restoring your backup"
        message="Keep Covey open until this finishes."
        task={task}
      />
    );
  }
  return (
    <Screen
      title="Restore"
      toolbar={hasFailed && <Notice kind="error" message={FAILURE_MESSAGE} />}
      footer={
        <Button
          label={hasContent ? BUTTON_LABELS[mode] : 'Restore backup'}
          onPress={startRestore}
        />
      }
    >
      <ScrollContent>
        <BackupContentsCard preview={preview} />
        {hasContent && <RestoreModeSection mode={mode} onChange={setMode} />}
      </ScrollContent>
    </Screen>
  );
}
