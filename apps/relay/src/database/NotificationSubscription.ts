import {
  formatErrorForLog,
  type RelayLogger,
  type StoreEvent,
  type StoreListener,
} from '@covey/relay-server';
import { Client } from 'pg';
import { buildConnectionConfig } from './connectionConfig';

export const EVENT_CHANNEL = 'covey_relay_events';
const RECONNECT_DELAY_MS = 1000;

/** Keeps one connection listening for the events that every relay instance sends with NOTIFY. */
export class NotificationSubscription {
  private readonly listeners = new Set<StoreListener>();
  private client: Client | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: RelayLogger,
  ) {}

  addListener(listener: StoreListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Rejects if this attempt fails. Once connected, it reconnects until `close`. */
  async connect(): Promise<void> {
    const client = new Client(buildConnectionConfig(this.databaseUrl));
    this.client = client;
    client.on('error', () => void client.end());
    client.on('notification', ({ payload = '' }) => this.handleNotification(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => {
      if (!this.isClosed) this.logger.warn('Lost the LISTEN connection to PostgreSQL');
      this.scheduleReconnect();
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => void this.reconnect(), RECONNECT_DELAY_MS);
  }

  private async reconnect(): Promise<void> {
    try {
      await this.connect();
    } catch {
      this.scheduleReconnect();
      return;
    }
    this.logger.info('Restored the LISTEN connection to PostgreSQL');
    this.emitEvent({ type: 'resubscribed' });
  }

  private handleNotification(payload: string): void {
    try {
      this.emitEvent(JSON.parse(payload) as StoreEvent);
    } catch (error) {
      this.logger.warn(`Ignored a notification on ${EVENT_CHANNEL}: ${formatErrorForLog(error)}`);
    }
  }

  private emitEvent(event: StoreEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
