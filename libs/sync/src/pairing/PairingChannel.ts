import { deriveSubkey } from '@covey/crypto';
import { EncryptedLog, LOG_START, type LogPosition } from '../log/EncryptedLog';
import type { SyncPayload } from '../log/syncPayloads';
import type { SyncDependencies } from '../SyncDependencies';
import type { PairingCode } from './pairingCode';

const SUBKEY_CONTEXT = 'coveypr1';
const GROUP_KEY_SUBKEY_ID = 1;
const AUTH_SEED_SUBKEY_ID = 2;

/** The temporary relay group of one pairing code, with a cursor that is kept in memory. */
export class PairingChannel {
  private readonly log: EncryptedLog;
  private position: LogPosition = LOG_START;

  constructor(
    dependencies: SyncDependencies,
    { relayUrl, pairingSecret }: PairingCode,
    signal?: AbortSignal,
  ) {
    const { sodium, store } = dependencies;
    const keys = {
      groupKey: deriveSubkey(sodium, pairingSecret, SUBKEY_CONTEXT, GROUP_KEY_SUBKEY_ID),
      groupAuthSeed: deriveSubkey(sodium, pairingSecret, SUBKEY_CONTEXT, AUTH_SEED_SUBKEY_ID),
    };
    const deviceId = store.generateId();
    this.log = new EncryptedLog(dependencies, { relayUrl, keys, deviceId }, signal);
  }

  /** Resolves to the payloads that were appended since the previous call. */
  async receivePayloads(): Promise<SyncPayload[]> {
    const { envelopes } = await this.log.fetchPage(this.position);
    return envelopes.map((envelope) => {
      const entry = this.log.decryptEnvelope(this.position, envelope);
      this.position = entry;
      return entry.payload;
    });
  }

  /** Rejects with `appendConflict` if there are payloads that have not been received. */
  async sendPayload(payload: Uint8Array): Promise<void> {
    this.position = await this.log.appendPayload(this.position, payload);
  }

  deleteChannel(): Promise<void> {
    return this.log.client.deleteGroup();
  }
}
