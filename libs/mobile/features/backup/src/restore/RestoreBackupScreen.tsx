import type { BackupPreview } from '@covey/backup';
import { useState } from 'react';
import { ChooseFileStep } from './ChooseFileStep';
import { PassphraseStep } from './PassphraseStep';
import { PreviewStep } from './PreviewStep';
import { RestoredStep } from './RestoredStep';
import { useBackupPicker } from './useBackupPicker';

export function RestoreBackupScreen(): React.JSX.Element {
  const picker = useBackupPicker();
  const [preview, setPreview] = useState<BackupPreview | null>(null);
  const [isRestored, setIsRestored] = useState(false);
  const { selection } = picker;

  if (isRestored) return <RestoredStep />;
  if (preview !== null) {
    return <PreviewStep preview={preview} onRestored={() => setIsRestored(true)} />;
  }
  if (selection === null) return <ChooseFileStep picker={picker} />;
  return (
    <PassphraseStep
      key={selection.file.path}
      selection={selection}
      onChangeFile={picker.pickBackup}
      onOpened={setPreview}
    />
  );
}
