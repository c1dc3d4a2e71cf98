import type { AttachmentStore, RecordStore } from '@covey/storage';
import { createRequiredContext } from '../createRequiredContext';

/** What exists once the database is open. */
export interface AppSession {
  store: RecordStore;
  attachments: AttachmentStore;
  /** Removes records, files, keys, reminders and settings, then returns to onboarding. */
  deleteAllData: () => void;
}

export const [AppSessionContext, useAppSession] =
  createRequiredContext<AppSession>('AppSessionContext');

export function useRecordStore(): RecordStore {
  return useAppSession().store;
}
