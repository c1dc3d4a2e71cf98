export { NotesTile } from './NotesTile';
export { RecentNotesSection } from './RecentNotesSection';
export { ReminderCoordinator } from './reminders/ReminderCoordinator';
export { noteScreens } from './screens';
