import {
  deriveSigningKeyPair,
  hashBytes,
  signMessage,
  type KeyPair,
  type Sodium,
} from '@covey/crypto';
import {
  appendResponseSchema,
  buildSignatureHeaders,
  buildSignatureQuery,
  buildSignedString,
  envelopePageSchema,
  formatGroupId,
  getAppendPath,
  getDeletePath,
  getEventsPath,
  getPagePath,
  type AppendRequest,
  type EnvelopePage,
  type RequestCredentials,
} from '@covey/relay-protocol';
import { strToU8 as encodeUtf8 } from 'fflate';
import { z } from 'zod';
import type { SyncDependencies } from '../SyncDependencies';
import type { SocketListener } from './RelayTransport';
import { sendRelayRequest } from './sendRelayRequest';

const WRITE_TIMEOUT_MS = 60_000;
/** Long enough for a full page of 4 MiB at 200 kbit/s. */
const PAGE_TIMEOUT_MS = 180_000;

export function deriveGroupId(sodium: Sodium, groupAuthSeed: Uint8Array): string {
  return formatGroupId(hashBytes(sodium, deriveSigningKeyPair(sodium, groupAuthSeed).publicKey));
}

/** Sends the signed requests of one group. Aborting `signal` cancels them. */
export class RelayClient {
  readonly groupId: string;
  private readonly signingKeyPair: KeyPair;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly relayUrl: string,
    groupAuthSeed: Uint8Array,
    private readonly signal?: AbortSignal,
  ) {
    this.groupId = deriveGroupId(dependencies.sodium, groupAuthSeed);
    this.signingKeyPair = deriveSigningKeyPair(dependencies.sodium, groupAuthSeed);
  }

  fetchPage(after: number): Promise<EnvelopePage> {
    return this.sendRequest('GET', getPagePath(this.groupId, after), envelopePageSchema);
  }

  async appendEnvelope(request: AppendRequest): Promise<void> {
    const body = JSON.stringify(request);
    await this.sendRequest('POST', getAppendPath(this.groupId), appendResponseSchema, body);
  }

  async deleteGroup(): Promise<void> {
    // Only an empty body confirms the deletion: a captive portal answers 200 with a page.
    await this.sendRequest('POST', getDeletePath(this.groupId), z.literal('').nullish());
  }

  /** Returns the function that closes the socket. */
  openEventSocket(listener: SocketListener): () => void {
    const path = getEventsPath(this.groupId);
    const query = buildSignatureQuery(this.signRequest('GET', path));
    const url = `${this.relayUrl.replace(/^http/, 'ws')}${path}?${query}`;
    return this.dependencies.relayTransport.openSocket(url, listener);
  }

  private sendRequest<Result>(
    method: 'GET' | 'POST',
    path: string,
    responseSchema: z.ZodType<Result>,
    body?: string,
  ): Promise<Result> {
    const signatureHeaders = buildSignatureHeaders(this.signRequest(method, path, body));
    return sendRelayRequest(this.dependencies.relayTransport, {
      method,
      url: this.relayUrl + path,
      headers: { ...signatureHeaders, 'Content-Type': 'application/json' },
      body,
      timeoutMs: method === 'GET' ? PAGE_TIMEOUT_MS : WRITE_TIMEOUT_MS,
      signal: this.signal,
      responseSchema,
    });
  }

  private signRequest(method: string, path: string, body = ''): RequestCredentials {
    const { sodium, store } = this.dependencies;
    const { publicKey, privateKey } = this.signingKeyPair;
    const timestamp = store.getNow().getTime();
    const bodyHash = hashBytes(sodium, encodeUtf8(body));
    const message = encodeUtf8(buildSignedString({ method, path, timestamp, bodyHash }));
    return { publicKey, timestamp, signature: signMessage(sodium, message, privateKey) };
  }
}
