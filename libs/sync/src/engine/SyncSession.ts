import { getAttachmentName, type TypedRecord } from '@covey/domain';
import {
  saveSyncState,
  type AttachmentStore,
  type RecordStore,
  type SyncState,
} from '@covey/storage';
import { openGroupLog, requireSyncState } from '../group/openGroupLog';
import type { EncryptedLog, LogPosition } from '../log/EncryptedLog';
import type { SyncDependencies } from '../SyncDependencies';
import { SyncError } from '../SyncError';
import type { SyncProgress } from './SyncStatus';

export interface SyncSessionOptions {
  signal: AbortSignal;
  onProgress?: (progress: SyncProgress) => void;
}

/** Connects a group's log to the local database, for any number of cycles. */
export class SyncSession {
  /** Whether a live record may lack a file that has not been requested. */
  isAttachmentCheckDue = true;

  private constructor(
    readonly store: RecordStore,
    readonly attachments: AttachmentStore,
    readonly log: EncryptedLog,
    readonly options: SyncSessionOptions,
  ) {}

  static async open(
    dependencies: SyncDependencies,
    options: SyncSessionOptions,
  ): Promise<SyncSession> {
    const log = await openGroupLog(dependencies, options.signal);
    return new SyncSession(dependencies.store, dependencies.attachments, log, options);
  }

  /** Runs `operation` outside any bulk transaction, unless the session or the membership has ended. */
  accessStore<Result>(operation: (state: SyncState) => Result): Promise<Result> {
    return this.store.runWhenIdle(() => {
      const state = requireSyncState(this.store, this.options.signal);
      if (state.groupId !== this.log.client.groupId) {
        throw new SyncError('cancelled', `groupId changed to ${state.groupId}`);
      }
      return operation(state);
    });
  }

  getPosition(): Promise<LogPosition> {
    return this.accessStore((state) => ({ seq: state.lastCursor, nonce: state.lastNonce }));
  }

  /** Commits the writes of `applyChanges` together with the cursor. */
  commitPosition({ seq, nonce }: LogPosition, applyChanges: () => void): Promise<void> {
    return this.accessStore((state) => {
      this.store.runTransaction(() => {
        applyChanges();
        saveSyncState(this.store, { ...state, lastCursor: seq, lastNonce: nonce });
      });
    });
  }

  /** Appends `payload` at the cursor, and commits `onAppended` once the relay has stored it. */
  async sendPayload(payload: Uint8Array, onAppended: () => void): Promise<void> {
    const position = await this.log.appendPayload(await this.getPosition(), payload);
    await this.commitPosition(position, onAppended);
  }

  trackAttachmentReferences(records: TypedRecord[]): void {
    this.isAttachmentCheckDue ||= records.some(({ record }) => getAttachmentName(record) !== null);
  }
}
