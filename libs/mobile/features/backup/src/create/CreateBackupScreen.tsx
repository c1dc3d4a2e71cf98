import type { CreatedBackup } from '@covey/backup';
import { useState } from 'react';
import { NewPassphraseStep } from './NewPassphraseStep';
import { SaveBackupStep } from './SaveBackupStep';

export function CreateBackupScreen(): React.JSX.Element {
  const [backup, setBackup] = useState<CreatedBackup | null>(null);

  return backup === null ? (
    <NewPassphraseStep onCreated={setBackup} />
  ) : (
    <SaveBackupStep backup={backup} />
  );
}
