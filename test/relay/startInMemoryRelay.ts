import type { IncomingHttpHeaders } from 'node:http';
import { DEFAULT_RELAY_LIMITS, type RelayLimits } from '@covey/relay-protocol';
import {
  createRelayApp,
  GroupSockets,
  type RelayOptions,
  startHttpServer,
} from '@covey/relay-server';
import express, { type Request } from 'express';
import { FaultInjector, type FaultScope, type RelayFault } from './FaultInjector';
import { InMemoryEnvelopeStore } from './InMemoryEnvelopeStore';

export interface InMemoryRelayOptions extends Partial<
  Omit<RelayOptions, 'store' | 'sockets' | 'limits'>
> {
  /** Defaults to a free port. */
  port?: number;
  limits?: Partial<RelayLimits>;
}

export interface RecordedRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface InMemoryRelay {
  url: string;
  store: InMemoryEnvelopeStore;
  /** Every request received so far, WebSocket upgrades included. */
  listRequests(): RecordedRequest[];
  injectFault(fault: RelayFault, scope?: FaultScope): void;
  clearFaults(): void;
  disconnectSockets(): void;
  close(): Promise<void>;
}

/** Serves the relay's own routes on a loopback port, over an array of envelopes. */
export async function startInMemoryRelay({
  port = 0,
  limits,
  ...overrides
}: InMemoryRelayOptions = {}): Promise<InMemoryRelay> {
  const store = new InMemoryEnvelopeStore();
  const sockets = new GroupSockets(store);
  const faultInjector = new FaultInjector();
  const requests: Request[] = [];

  const relayApp = createRelayApp({
    store,
    sockets,
    logger: console,
    limits: { ...DEFAULT_RELAY_LIMITS, ...limits },
    corsOrigins: [],
    trustedProxyCount: 0,
    getNow: () => new Date(),
    ...overrides,
  });
  const app = express()
    .use((request, _response, next) => {
      requests.push(request);
      next();
    })
    .use(faultInjector.middleware, relayApp);
  const server = await startHttpServer(app, { host: '127.0.0.1', port });

  return {
    url: `http://127.0.0.1:${server.port}`,
    store,
    listRequests: () => requests.map(toRecordedRequest),
    injectFault: (fault, scope) => faultInjector.injectFault(fault, scope),
    clearFaults: () => faultInjector.clearFaults(),
    disconnectSockets: () => sockets.disconnectAll(),
    close() {
      sockets.close();
      return server.close(0);
    },
  };
}

function toRecordedRequest({ method, originalUrl, headers, body }: Request): RecordedRequest {
  return { method, url: originalUrl, headers, body: Buffer.isBuffer(body) ? body.toString() : '' };
}
