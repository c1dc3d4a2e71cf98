export { BackupReminderCard } from './overview/BackupReminderCard';
export { BackupRow } from './overview/BackupRow';
export { backupScreens } from './screens';
