import { BackupError, type BackupErrorCode } from '@covey/backup';
import { ValidationError } from '@covey/domain';

const ERROR_MESSAGES: Record<BackupErrorCode, string> = {
  notBackup: 'That file isn’t a Covey backup. Look for a name that ends in “.coveybackup”.',
  newerVersion: 'This backup comes from a newer version of Covey. Update the app, then try again.',
  truncated:
    'This backup is incomplete. It may not have finished copying, so download or copy it again.',
  corrupted: 'This backup is damaged. Try another copy of it, or an earlier backup.',
  wrongPassphrase: 'Cannot decrypt. Check the passphrase, including capitals and spaces.',
};

const READ_FAILURE_MESSAGE =
  'Couldn’t read that file. Check that it has downloaded and that your phone has free space.';

/** Converts a failure to open a backup into text for users. */
export function convertRestoreError(error: unknown): ValidationError {
  if (!(error instanceof BackupError)) return new ValidationError(READ_FAILURE_MESSAGE);
  const field = error.code === 'wrongPassphrase' ? 'passphrase' : null;
  return new ValidationError(ERROR_MESSAGES[error.code], field);
}
