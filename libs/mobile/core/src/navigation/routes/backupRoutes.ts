export interface BackupRouteParams {
  Backup: undefined;
  CreateBackup: undefined;
  RestoreBackup: undefined;
}
