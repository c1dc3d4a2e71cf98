export * from './BackupDependencies';
export * from './BackupError';
export * from './backupReminder';
export * from './createBackup';
export * from './format/inspectBackupFile';
export * from './passphraseInput';
export * from './restore/previewBackup';
export * from './restore/restoreBackup';
