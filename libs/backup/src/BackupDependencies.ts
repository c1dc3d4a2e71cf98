import type { Sodium } from '@covey/crypto';
import type { AttachmentStore, RecordStore } from '@covey/storage';

export interface BackupDependencies {
  store: RecordStore;
  attachments: AttachmentStore;
  sodium: Sodium;
}
