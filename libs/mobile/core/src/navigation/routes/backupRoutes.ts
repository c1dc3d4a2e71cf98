export interface BackupRouteParams {
  Backup: undefined;
  RestoreBackup: undefined;
}
