import type { RelayLimits } from '@covey/relay-protocol';
import type { EnvelopeStore } from './EnvelopeStore';
import type { GroupSockets } from './services/GroupSockets';

/** A message must hold no IP address, group id, signature or body. */
export type RelayLogger = Record<'info' | 'warn' | 'error', (message: string) => unknown>;

export interface RelayOptions {
  store: EnvelopeStore;
  sockets: GroupSockets;
  logger: RelayLogger;
  limits: RelayLimits;
  /** Browser origins that may call the relay. The phone app needs none. */
  corsOrigins: string[];
  /** The number of reverse proxies whose `X-Forwarded-For` entries the rate limit trusts. */
  trustedProxyCount: number;
  getNow: () => Date;
}
