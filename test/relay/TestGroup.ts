import { generateKeyPairSync, randomBytes, randomUUID, sign } from 'node:crypto';
import { once } from 'node:events';
import {
  type AppendRequest,
  buildSignatureHeaders,
  buildSignatureQuery,
  buildSignedString,
  formatGroupId,
  getAppendPath,
  getDeletePath,
  getEventsPath,
  getPagePath,
  type RequestCredentials,
} from '@covey/relay-protocol';
import { hashBytes } from '@covey/relay-server';
import supertest, { type Test } from 'supertest';
import { WebSocket } from 'ws';

export interface TestRequest {
  method: 'GET' | 'POST';
  path: string;
  body?: string;
  timestamp?: number;
}

/** A new sync group that calls a relay directly, without the app's sync engine. */
export class TestGroup {
  private readonly keyPair = generateKeyPairSync('ed25519');
  private readonly publicKey = this.keyPair.publicKey
    .export({ format: 'der', type: 'spki' })
    .subarray(-32);
  readonly id = formatGroupId(hashBytes(this.publicKey));
  readonly deviceId = randomUUID();

  constructor(public relayUrl: string) {}

  signRequest({
    method,
    path,
    body = '',
    timestamp = Date.now(),
  }: TestRequest): RequestCredentials {
    const bodyHash = hashBytes(Buffer.from(body));
    const signedString = buildSignedString({ method, path, timestamp, bodyHash });
    const signature = sign(null, Buffer.from(signedString), this.keyPair.privateKey);
    return { publicKey: this.publicKey, timestamp, signature };
  }

  sendRequest(request: TestRequest, credentials = this.signRequest(request)): Test {
    const agent = supertest(this.relayUrl);
    const test = request.method === 'GET' ? agent.get(request.path) : agent.post(request.path);
    return test.set(buildSignatureHeaders(credentials)).type('json').send(request.body);
  }

  buildAppendRequest(values: Partial<Record<keyof AppendRequest, unknown>> = {}): TestRequest {
    const body = JSON.stringify({
      after: 0,
      deviceId: this.deviceId,
      nonce: randomBytes(24).toString('base64'),
      ciphertext: randomBytes(30).toString('base64'),
      ...values,
    });
    return { method: 'POST', path: getAppendPath(this.id), body };
  }

  appendEnvelope(values: Partial<AppendRequest> = {}): Test {
    return this.sendRequest(this.buildAppendRequest(values));
  }

  /** Fills an empty group. */
  async appendEnvelopes(envelopeCount: number, values: Partial<AppendRequest> = {}): Promise<void> {
    for (let after = 0; after < envelopeCount; after += 1) {
      await this.appendEnvelope({ ...values, after }).expect(201);
    }
  }

  readPage(after: number): Test {
    return this.sendRequest({ method: 'GET', path: getPagePath(this.id, after) });
  }

  deleteGroup(): Test {
    return this.sendRequest({ method: 'POST', path: getDeletePath(this.id) });
  }

  async openSocket(groupId = this.id): Promise<WebSocket> {
    const path = getEventsPath(groupId);
    const query = buildSignatureQuery(this.signRequest({ method: 'GET', path }));
    const socket = new WebSocket(`${this.relayUrl}${path}?${query}`);
    await once(socket, 'open');
    return socket;
  }
}

export function waitForMessage(socket: WebSocket): Promise<unknown> {
  return new Promise((resolve) => {
    socket.once('message', (data: Buffer) => resolve(JSON.parse(data.toString())));
  });
}

/** Resolves to the close code. */
export function waitForClose(socket: WebSocket): Promise<number> {
  return new Promise((resolve) => socket.once('close', resolve));
}
