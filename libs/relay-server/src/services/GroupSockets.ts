import type { IncomingMessage } from 'node:http';
import type { EnvelopeEvent } from '@covey/relay-protocol';
import { type WebSocket, WebSocketServer } from 'ws';
import type { EnvelopeStore, StoreEvent } from '../EnvelopeStore';

const PING_INTERVAL_MS = 30_000;
/** Clients send no messages. This is the largest payload of a control frame. */
const MAX_MESSAGE_BYTES = 125;
const CLOSE_CODES = { normal: 1000, serviceRestart: 1012 };

/** The open WebSockets of this relay instance. Each receives the events of one group. */
export class GroupSockets {
  private readonly server = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });
  private readonly socketsByGroupId = new Map<string, Set<WebSocket>>();
  private readonly socketsAwaitingPong = new WeakSet<WebSocket>();
  private readonly pingTimer: ReturnType<typeof setInterval>;
  private readonly unsubscribe: () => void;

  constructor(store: EnvelopeStore) {
    this.unsubscribe = store.subscribe((event) => this.handleStoreEvent(event));
    this.pingTimer = setInterval(() => this.pingSockets(), PING_INTERVAL_MS);
  }

  /** Completes the handshake of an authenticated upgrade request. */
  acceptUpgrade(request: IncomingMessage, groupId: string): void {
    this.server.handleUpgrade(request, request.socket, Buffer.alloc(0), (socket) => {
      const groupSockets = this.socketsByGroupId.get(groupId) ?? new Set();
      this.socketsByGroupId.set(groupId, groupSockets.add(socket));

      socket.on('pong', () => this.socketsAwaitingPong.delete(socket));
      socket.on('error', () => socket.terminate());
      socket.on('close', () => {
        groupSockets.delete(socket);
        if (groupSockets.size === 0) this.socketsByGroupId.delete(groupId);
      });
    });
  }

  /** Clients then reconnect and pull, which recovers any event that they missed. */
  disconnectAll(): void {
    for (const socket of this.server.clients) {
      socket.close(CLOSE_CODES.serviceRestart);
      // An unreachable client would hold the closing handshake open for 30 seconds.
      socket.terminate();
    }
  }

  close(): void {
    this.unsubscribe();
    clearInterval(this.pingTimer);
    this.disconnectAll();
    this.server.close();
  }

  private handleStoreEvent(event: StoreEvent): void {
    if (event.type === 'resubscribed') {
      this.disconnectAll();
      return;
    }
    for (const socket of this.socketsByGroupId.get(event.groupId) ?? []) {
      if (event.type === 'deleted') {
        socket.close(CLOSE_CODES.normal);
      } else {
        const message: EnvelopeEvent = { seq: event.seq, deviceId: event.deviceId };
        socket.send(JSON.stringify(message));
      }
    }
  }

  private pingSockets(): void {
    for (const socket of this.server.clients) {
      if (this.socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        this.socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
  }
}
