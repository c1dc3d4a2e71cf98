import { countPendingChanges } from '@covey/storage';
import type { SyncDependencies } from '../SyncDependencies';
import { getSyncErrorCode, isTransientError, throwIfCancelled } from '../SyncError';
import { getBackoffDelayMs } from './backoff';
import { EventSocket } from './EventSocket';
import { runSyncCycle } from './runSyncCycle';
import { SyncSession } from './SyncSession';
import type { SyncStatus, SyncStatusStore } from './SyncStatus';
import { WakeableTimer } from './WakeableTimer';

export const POLL_INTERVAL_WITH_SOCKET_MS = 60_000;
export const POLL_INTERVAL_WITHOUT_SOCKET_MS = 5000;

const SYNCING_STATUS: SyncStatus = { name: 'syncing', progress: null };

/** Runs one sync cycle at a time, from `start` until `stop` or an error that needs the user. */
export class SyncEngine {
  private readonly controller = new AbortController();
  private readonly cycleTimer = new WakeableTimer();
  private socket: EventSocket | null = null;
  private unsubscribeFromOutbox: (() => void) | null = null;
  private failureCount = 0;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly statusStore: SyncStatusStore,
  ) {}

  start(): void {
    this.setStatus(SYNCING_STATUS);
    this.runCycles().catch((error: unknown) => {
      this.setStatus({ name: 'error', errorCode: getSyncErrorCode(error) });
      this.stop();
    });
  }

  /** After this returns, the engine sends no request and does not access the database. */
  stop(): void {
    this.controller.abort();
    this.socket?.disconnect();
    this.unsubscribeFromOutbox?.();
    this.cycleTimer.wake();
  }

  private async runCycles(): Promise<never> {
    const { signal } = this.controller;
    const session = await SyncSession.open(this.dependencies, {
      signal,
      onProgress: (progress) => this.setStatus({ name: 'syncing', progress }),
    });
    throwIfCancelled(signal);
    this.subscribeToOutbox();
    this.connectSocket(session);
    for (;;) await this.cycleTimer.wait(await this.runCycle(session));
  }

  /** Resolves to the delay before the next cycle. */
  private async runCycle(session: SyncSession): Promise<number> {
    try {
      this.setStatus({ name: 'idle', oversizedRecords: await runSyncCycle(session) });
      this.failureCount = 0;
      return this.socket?.isOpen ? POLL_INTERVAL_WITH_SOCKET_MS : POLL_INTERVAL_WITHOUT_SOCKET_MS;
    } catch (error) {
      if (!isTransientError(error)) throw error;
      this.setStatus({ name: 'offline' });
      this.failureCount += 1;
      return getBackoffDelayMs(this.failureCount);
    }
  }

  private subscribeToOutbox(): void {
    const { store } = this.dependencies;
    this.unsubscribeFromOutbox = store.database.subscribeToChanges((changedTables) => {
      const isBackingOff = this.failureCount > 0;
      if (isBackingOff || !changedTables.has('OutboxEntry')) return;
      if (countPendingChanges(store) === 0) return;
      if (this.statusStore.getStatus().name === 'idle') this.setStatus(SYNCING_STATUS);
      this.cycleTimer.wake();
    });
  }

  private connectSocket({ log }: SyncSession): void {
    this.socket = new EventSocket(log.client, {
      onConnectionChange: () => this.cycleTimer.wake(),
      onEnvelope: ({ deviceId }) => {
        if (deviceId !== log.access.deviceId) this.cycleTimer.wake();
      },
    });
    this.socket.connect();
  }

  private setStatus(status: SyncStatus): void {
    if (!this.controller.signal.aborted) this.statusStore.setStatus(status);
  }
}
