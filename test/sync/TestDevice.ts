import { randomUUID } from 'node:crypto';
import type { Sodium } from '@covey/crypto';
import { InMemoryFileSystem } from '@covey/dev/fakes/InMemoryFileSystem';
import { InMemorySecureStorage } from '@covey/dev/fakes/InMemorySecureStorage';
import { loadSodium } from '@covey/dev/fakes/loadSodium';
import {
  BLANK_FIELDS,
  type FieldsOf,
  type RecordOf,
  type RecordType,
  type TypedRecord,
} from '@covey/domain';
import { AttachmentStore, type RecordStore } from '@covey/storage';
import { SyncService, type RelayTransport, type SyncDependencies } from '@covey/sync';
import { runSyncCycle } from '../../libs/sync/src/engine/runSyncCycle';
import { SyncSession } from '../../libs/sync/src/engine/SyncSession';
import { createTestStore, TestClock } from '../storage/createTestStore';

/** A device with its own database, files and keychain. Its `service` is not started. */
export class TestDevice<
  Transport extends RelayTransport = RelayTransport,
> implements SyncDependencies {
  readonly store: RecordStore;
  readonly attachments = new AttachmentStore(new InMemoryFileSystem(), randomUUID);
  readonly secureStorage = new InMemorySecureStorage();
  readonly deviceInfo = { deviceName: 'Phone', platform: 'android' };
  readonly service = new SyncService(this);
  readonly getStatus = this.service.statusStore.getStatus;
  private session: SyncSession | null = null;

  constructor(
    readonly sodium: Sodium,
    readonly relayTransport: Transport,
    readonly clock: TestClock,
  ) {
    this.store = createTestStore(clock);
  }

  async getSession(): Promise<SyncSession> {
    this.session ??= await SyncSession.open(this, { signal: new AbortController().signal });
    return this.session;
  }

  /** Runs one cycle without the engine's timers. Resolves to the oversized records. */
  async runCycle(): Promise<TypedRecord[]> {
    return runSyncCycle(await this.getSession());
  }

  /** Discards what `runCycle` keeps in memory, as an app restart does. */
  restartApp(): void {
    this.session = null;
  }

  /** Creates a record that is blank except for `values`, as a user write. */
  createRecord<Type extends RecordType>(
    type: Type,
    values: Partial<FieldsOf<Type>> = {},
  ): RecordOf<Type> {
    return this.store.createRecord(type, { ...BLANK_FIELDS[type], ...values });
  }

  async addAttachment(bytes: Uint8Array): Promise<string> {
    const path = this.attachments.createTemporaryPath('jpg');
    await this.attachments.files.writeBytes(path, 0, bytes);
    return this.attachments.addFile(path, 'jpg');
  }

  /** Resolves to the file's content in base64, or to null if the device lacks the file. */
  async readAttachment(name: string): Promise<string | null> {
    const byteLength = await this.attachments.getByteLength(name);
    if (byteLength === null) return null;
    const path = this.attachments.getPath(name);
    const bytes = await this.attachments.files.readBytes(path, 0, byteLength);
    return Buffer.from(bytes).toString('base64');
  }
}

export async function createTestDevice<Transport extends RelayTransport>(
  relayTransport: Transport,
  clock = new TestClock(),
): Promise<TestDevice<Transport>> {
  return new TestDevice(await loadSodium(), relayTransport, clock);
}
