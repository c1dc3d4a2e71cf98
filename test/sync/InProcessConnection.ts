import {
  DEFAULT_RELAY_LIMITS,
  HEALTH_PATH,
  PROTOCOL_VERSION,
  RELAY_ERROR_STATUSES,
  type AppendRequest,
} from '@covey/relay-protocol';
import type { EnvelopeStore, PageLimits } from '@covey/relay-server';
import type { RelayTransport, SocketListener } from '@covey/sync';
import axios from 'axios';

export interface TestRequest {
  method: string;
  url: URL;
  body: string;
}

export interface TestResponse {
  status: number;
  data?: unknown;
}

/** Returns the response to a request. `forwardRequest` lets the relay handle it. */
export type RequestInterceptor = (
  request: TestRequest,
  forwardRequest: () => Promise<TestResponse>,
) => TestResponse | Promise<TestResponse>;

/**
 * One device's connection to an envelope store, without sockets or timers. It does not verify
 * signatures; tests that need the relay's own routes use `startInMemoryRelay`.
 */
export class InProcessConnection implements RelayTransport {
  isOffline = false;
  isSocketBlocked = false;
  interceptor: RequestInterceptor | null = null;
  pageLimits: PageLimits = DEFAULT_RELAY_LIMITS;
  readonly requests: TestRequest[] = [];
  readonly openSockets = new Set<SocketListener>();

  readonly httpClient = axios.create({
    adapter: async (config) => {
      const { status, data } = await this.handleRequest({
        method: String(config.method).toUpperCase(),
        url: new URL(String(config.url)),
        body: String(config.data ?? ''),
      });
      return { status, data, statusText: '', headers: {}, config };
    },
  });

  constructor(private readonly envelopeStore: EnvelopeStore) {}

  /** Runs `action` once, after the relay stores the next append and before the device learns of it. */
  runDuringNextAppend(action: () => unknown): void {
    this.interceptor = async ({ method }, forwardRequest) => {
      const response = await forwardRequest();
      if (method === 'POST') {
        this.interceptor = null;
        await action();
      }
      return response;
    };
  }

  openSocket(url: string, listener: SocketListener): () => void {
    const isRefused = this.isOffline || this.isSocketBlocked;
    void Promise.resolve().then(() => (isRefused ? listener.onClose() : listener.onOpen()));
    if (isRefused) return () => undefined;

    this.openSockets.add(listener);
    const unsubscribe = this.envelopeStore.subscribe((event) => {
      if (event.type === 'resubscribed' || !url.includes(event.groupId) || this.isOffline) return;
      if (event.type === 'deleted') listener.onClose();
      else listener.onMessage(JSON.stringify({ seq: event.seq, deviceId: event.deviceId }));
    });
    return () => {
      this.openSockets.delete(listener);
      unsubscribe();
    };
  }

  private async handleRequest(request: TestRequest): Promise<TestResponse> {
    this.requests.push(request);
    if (this.isOffline) throw new Error('isOffline is set');
    const forwardRequest = (): Promise<TestResponse> => this.routeRequest(request);
    return (await this.interceptor?.(request, forwardRequest)) ?? forwardRequest();
  }

  private async routeRequest({ method, url, body }: TestRequest): Promise<TestResponse> {
    if (url.pathname === HEALTH_PATH) {
      return { status: 200, data: { protocolVersion: PROTOCOL_VERSION } };
    }
    const [, , groupId = '', action] = url.pathname.split('/');
    if (action === 'delete') {
      await this.envelopeStore.deleteGroup(groupId);
      return { status: 204, data: '' };
    }
    if (method === 'GET') {
      const after = Number(url.searchParams.get('after'));
      const page = await this.envelopeStore.readPage(groupId, after, this.pageLimits);
      return after > page.headSeq ? { status: 410 } : { status: 200, data: page };
    }
    const { after, ...content } = JSON.parse(body) as AppendRequest;
    const seq = after + 1;
    const outcome = await this.envelopeStore.appendEnvelope(groupId, { seq, ...content });
    return { status: outcome === 'appended' ? 201 : RELAY_ERROR_STATUSES[outcome], data: { seq } };
  }
}
