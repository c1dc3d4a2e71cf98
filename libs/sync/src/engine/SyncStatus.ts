import type { TypedRecord } from '@covey/domain';
import isEqual from 'fast-deep-equal';
import type { SyncErrorCode } from '../SyncError';

export interface SyncProgress {
  direction: 'download' | 'upload';
  /** From 0 to 1. */
  completedFraction: number;
}

export type SyncStatus =
  | { name: 'off' | 'pairing' | 'offline' }
  /** `oversizedRecords` exceed the payload limit, so they stay in the outbox. */
  | { name: 'idle'; oversizedRecords: TypedRecord[] }
  /** `progress` is null unless the transfer takes several steps. */
  | { name: 'syncing'; progress: SyncProgress | null }
  | { name: 'error'; errorCode: SyncErrorCode };

export class SyncStatusStore {
  private readonly listeners = new Set<() => void>();
  private status: SyncStatus = { name: 'off' };

  readonly getStatus = (): SyncStatus => this.status;

  readonly subscribeToChanges = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setStatus(status: SyncStatus): void {
    if (isEqual(status, this.status)) return;
    this.status = status;
    for (const listener of [...this.listeners]) listener();
  }
}
