import { getSyncState } from '@covey/storage';
import { combineSignals } from './combineSignals';
import { SyncEngine } from './engine/SyncEngine';
import { SyncStatusStore } from './engine/SyncStatus';
import { createGroup, joinGroup, leaveGroup } from './group/groupMembership';
import { openGroupLog } from './group/openGroupLog';
import { replaceGroup } from './group/replaceGroup';
import { hostInvitation, type InvitationListener } from './pairing/hostInvitation';
import type { PairingCode } from './pairing/pairingCode';
import type { SyncDependencies } from './SyncDependencies';
import type { SyncErrorCode } from './SyncError';

/** Unlocking the phone or freeing storage resolves these, and both happen outside the app. */
const LOCAL_ERROR_CODES: SyncErrorCode[] = ['keysUnreadable', 'localFailure'];

/** The app's interface to sync. While it is started, it runs an engine for the device's group. */
export class SyncService {
  readonly statusStore = new SyncStatusStore();
  /** Aborted while the service is stopped. */
  private stopController = new AbortController();
  private engine: SyncEngine | null = null;
  private lastMembershipChange: Promise<unknown> = Promise.resolve();
  private membershipChangeCount = 0;

  constructor(private readonly dependencies: SyncDependencies) {
    this.stopController.abort();
  }

  start(): void {
    this.stopController = new AbortController();
    this.restartEngine();
  }

  /** Cancels every request. Local writes keep filling the outbox. */
  stop(): void {
    this.stopController.abort();
    this.restartEngine();
  }

  /** Drops requests in flight, the backoff and any error, and syncs at once. */
  restartEngine(): void {
    this.engine?.stop();
    this.engine = null;
    if (this.membershipChangeCount > 0) return;
    if (this.stopController.signal.aborted || getSyncState(this.dependencies.store) === null) {
      this.statusStore.setStatus({ name: 'off' });
      return;
    }
    this.engine = new SyncEngine(this.dependencies, this.statusStore);
    this.engine.start();
  }

  /** Replaces connections that died while the app was suspended. A refusal is not retried. */
  handleForeground(): void {
    const status = this.statusStore.getStatus();
    if (status.name !== 'error' || LOCAL_ERROR_CODES.includes(status.errorCode)) {
      this.restartEngine();
    }
  }

  enableSync(relayUrl: string): Promise<void> {
    return this.changeMembership((signal) => createGroup(this.dependencies, relayUrl, signal));
  }

  joinGroup(code: PairingCode, cancelSignal: AbortSignal): Promise<void> {
    return this.changeMembership((signal) => {
      this.statusStore.setStatus({ name: 'pairing' });
      return joinGroup(this.dependencies, code, combineSignals(signal, cancelSignal));
    });
  }

  /** Pairs devices until `closeSignal` is aborted, then rejects with `cancelled`. */
  hostInvitation(listener: InvitationListener, closeSignal: AbortSignal): Promise<never> {
    const signal = combineSignals(this.stopController.signal, closeSignal);
    return hostInvitation(this.dependencies, listener, signal);
  }

  /** Clears the keys, the cursor, the outbox and the device list. It sends no request. */
  resetSync(): Promise<void> {
    return this.changeMembership(() => leaveGroup(this.dependencies));
  }

  /** Also resets sync, but only once the relay has confirmed. Works while the service is stopped. */
  deleteRelayData(): Promise<void> {
    return this.changeMembership(async () => {
      const { client } = await openGroupLog(this.dependencies);
      await client.deleteGroup();
      await leaveGroup(this.dependencies);
    });
  }

  /** Removing one device changes the keys, so every other device has to pair again. */
  unpairOtherDevices(): Promise<void> {
    return this.changeMembership((signal) => replaceGroup(this.dependencies, signal));
  }

  /** Runs `operation` after any earlier one, with no engine running. */
  private async changeMembership(operation: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const { signal } = this.stopController;
    this.membershipChangeCount += 1;
    this.engine?.stop();
    const change = this.lastMembershipChange.then(() => operation(signal));
    this.lastMembershipChange = Promise.allSettled([change]);
    try {
      await change;
    } finally {
      this.membershipChangeCount -= 1;
      this.restartEngine();
    }
  }
}
