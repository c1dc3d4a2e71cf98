import type { SecureStorage, Sodium } from '@covey/crypto';
import type { AttachmentStore, RecordStore } from '@covey/storage';
import type { RelayTransport } from './relay/RelayTransport';

export interface SyncDependencies {
  store: RecordStore;
  attachments: AttachmentStore;
  secureStorage: SecureStorage;
  sodium: Sodium;
  relayTransport: RelayTransport;
  deviceInfo: { deviceName: string; platform: string };
}
