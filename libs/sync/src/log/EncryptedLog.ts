import { decryptMessage, encryptMessage, type EncryptionParameters } from '@covey/crypto';
import type { Envelope, EnvelopePage } from '@covey/relay-protocol';
import { PayloadVersionError } from '@covey/storage';
import { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';
import type { GroupKeys } from '../group/groupKeys';
import { RelayClient } from '../relay/RelayClient';
import type { SyncDependencies } from '../SyncDependencies';
import { SyncError } from '../SyncError';
import { decodeSyncPayload, type SyncPayload } from './syncPayloads';

/** Identifies the last envelope that a reader has processed. */
export interface LogPosition {
  seq: number;
  nonce: string;
}

export const LOG_START: LogPosition = { seq: 0, nonce: '' };

export interface LogEntry extends LogPosition {
  deviceId: string;
  payload: SyncPayload;
}

export interface LogAccess {
  relayUrl: string;
  keys: GroupKeys;
  deviceId: string;
}

/**
 * A group's envelopes on the relay. Each is authenticated together with its predecessor's nonce, so
 * an envelope that is dropped, reordered, replayed or altered fails decryption.
 */
export class EncryptedLog {
  readonly client: RelayClient;

  constructor(
    private readonly dependencies: SyncDependencies,
    readonly access: LogAccess,
    signal?: AbortSignal,
  ) {
    this.client = new RelayClient(dependencies, access.relayUrl, access.keys.groupAuthSeed, signal);
  }

  /** Rejects with `appendConflict` unless `head` is the newest envelope. */
  async appendPayload(head: LogPosition, payload: Uint8Array): Promise<LogPosition> {
    const { deviceId } = this.access;
    const parameters = this.getEncryptionParameters(head, deviceId);
    const message = encryptMessage(this.dependencies.sodium, payload, parameters);
    const nonce = encodeBase64(message.nonce);
    const ciphertext = encodeBase64(message.ciphertext);
    await this.client.appendEnvelope({ after: head.seq, deviceId, nonce, ciphertext });
    return { seq: head.seq + 1, nonce };
  }

  /** The page is empty only if `position` is the head. */
  async fetchPage(position: LogPosition): Promise<EnvelopePage> {
    const page = await this.client.fetchPage(position.seq);
    const isPageMissing = page.envelopes.length === 0 && page.headSeq !== position.seq;
    if (page.headSeq === 0 || isPageMissing) {
      throw new SyncError(
        'relayDataLost',
        `No envelope follows seq ${position.seq}, and headSeq is ${page.headSeq}`,
      );
    }
    return page;
  }

  decryptEnvelope(previous: LogPosition, { deviceId, nonce, ciphertext }: Envelope): LogEntry {
    const seq = previous.seq + 1;
    try {
      const message = { nonce: decodeBase64(nonce), ciphertext: decodeBase64(ciphertext) };
      const parameters = this.getEncryptionParameters(previous, deviceId);
      const plaintext = decryptMessage(this.dependencies.sodium, message, parameters);
      return { seq, nonce, deviceId, payload: decodeSyncPayload(plaintext) };
    } catch (cause) {
      const code = cause instanceof PayloadVersionError ? 'updateRequired' : 'relayDataLost';
      throw new SyncError(code, `The envelope with seq ${seq} is unreadable`, { cause });
    }
  }

  private getEncryptionParameters(previous: LogPosition, deviceId: string): EncryptionParameters {
    return {
      key: this.access.keys.groupKey,
      additionalData: [this.client.groupId, previous.seq + 1, deviceId, previous.nonce].join('\n'),
    };
  }
}
