import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';

const IDLE_CHECK_INTERVAL_MS = 50;

export interface ListenAddress {
  /** Omit to listen on every interface. */
  host?: string;
  /** 0 selects a free port. */
  port: number;
}

export interface HttpServer {
  port: number;
  /** Stops accepting connections and gives requests in progress `timeoutMs` to finish. */
  close(timeoutMs: number): Promise<void>;
}

export async function startHttpServer(
  app: RequestListener,
  { host, port }: ListenAddress,
): Promise<HttpServer> {
  const server = createServer(app);
  server.on('upgrade', (request: IncomingMessage) => app(request, createUpgradeResponse(request)));
  server.listen({ host, port });
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close(timeoutMs) {
      // A keep-alive connection that is busy now would otherwise stay open after its response.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
    },
  };
}

/** Lets an upgrade request pass through the same middleware as every other request. */
function createUpgradeResponse(request: IncomingMessage): ServerResponse {
  const { socket } = request;
  // Node removes its own error listener from an upgraded socket.
  socket.on('error', () => socket.destroy());
  const response = new ServerResponse(request);
  response.shouldKeepAlive = false;
  // A pipelined upgrade request finds the socket still assigned to the previous response.
  try {
    response.assignSocket(socket);
  } catch {
    socket.destroy();
  }
  response.on('finish', () => socket.destroySoon());
  return response;
}
