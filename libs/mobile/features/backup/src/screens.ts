import type { ScreenDefinitions } from '@covey/mobile/core';
import { CreateBackupScreen } from './create/CreateBackupScreen';
import { BackupScreen } from './overview/BackupScreen';
import { RestoreBackupScreen } from './restore/RestoreBackupScreen';

export const backupScreens = {
  Backup: { component: BackupScreen, presentation: 'tab', backLabel: 'Backup' },
  CreateBackup: { component: CreateBackupScreen, presentation: 'modal' },
  RestoreBackup: { component: RestoreBackupScreen, presentation: 'fullScreen' },
} satisfies ScreenDefinitions;
