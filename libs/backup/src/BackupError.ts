export type BackupErrorCode =
  'notBackup' | 'newerVersion' | 'truncated' | 'corrupted' | 'wrongPassphrase';

export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
