import { envelopeEventSchema, type EnvelopeEvent } from '@covey/relay-protocol';
import type { RelayClient } from '../relay/RelayClient';
import { getBackoffDelayMs } from './backoff';

export interface EventSocketListener {
  /** Called when the socket opens, and when an open socket closes. */
  onConnectionChange(): void;
  onEnvelope(event: EnvelopeEvent): void;
}

function parseEvent(data: unknown): EnvelopeEvent | null {
  try {
    return envelopeEventSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/** A group's WebSocket, which reconnects with backoff until `disconnect` is called. */
export class EventSocket {
  isOpen = false;
  private failureCount = 0;
  /** Identifies the current socket. Events of an earlier one are ignored. */
  private generation = 0;
  private closeSocket: (() => void) | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly client: RelayClient,
    private readonly listener: EventSocketListener,
  ) {}

  /** Replaces the current socket, if there is one. */
  connect(): void {
    this.disconnect();
    const { generation } = this;
    this.closeSocket = this.client.openEventSocket({
      onOpen: () => {
        if (generation === this.generation) this.handleOpen();
      },
      onMessage: (data) => {
        const event = parseEvent(data);
        if (generation === this.generation && event !== null) this.listener.onEnvelope(event);
      },
      onClose: () => {
        if (generation === this.generation) this.handleClose();
      },
    });
  }

  disconnect(): void {
    this.generation += 1;
    this.isOpen = false;
    clearTimeout(this.reconnectTimer);
    this.closeSocket?.();
    this.closeSocket = undefined;
  }

  private handleOpen(): void {
    this.isOpen = true;
    this.failureCount = 0;
    this.listener.onConnectionChange();
  }

  private handleClose(): void {
    const wasOpen = this.isOpen;
    this.disconnect();
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.connect(), getBackoffDelayMs(this.failureCount));
    if (wasOpen) this.listener.onConnectionChange();
  }
}
