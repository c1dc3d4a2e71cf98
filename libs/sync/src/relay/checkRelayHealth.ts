import { HEALTH_PATH, healthResponseSchema, PROTOCOL_VERSION } from '@covey/relay-protocol';
import { SyncError } from '../SyncError';
import type { RelayTransport } from './RelayTransport';
import { sendRelayRequest } from './sendRelayRequest';

const HEALTH_TIMEOUT_MS = 10_000;

/** Rejects with a `SyncError` unless a working relay of this protocol version is at `relayUrl`. */
export async function checkRelayHealth(
  transport: RelayTransport,
  relayUrl: string,
  signal?: AbortSignal,
): Promise<void> {
  const { protocolVersion } = await sendRelayRequest(transport, {
    method: 'GET',
    url: relayUrl + HEALTH_PATH,
    timeoutMs: HEALTH_TIMEOUT_MS,
    signal,
    responseSchema: healthResponseSchema,
  });
  if (protocolVersion !== PROTOCOL_VERSION) {
    throw new SyncError(
      'protocolMismatch',
      `protocolVersion must be ${PROTOCOL_VERSION}, received ${protocolVersion}`,
    );
  }
}
