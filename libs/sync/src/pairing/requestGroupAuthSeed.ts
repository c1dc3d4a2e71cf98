import { openSealedMessage, type KeyPair, type Sodium } from '@covey/crypto';
import { encodeJoinRequest, type SyncPayload } from '../log/syncPayloads';
import { checkRelayHealth } from '../relay/checkRelayHealth';
import { deriveGroupId } from '../relay/RelayClient';
import type { SyncDependencies } from '../SyncDependencies';
import { getSyncErrorCode, isTransientError, SyncError } from '../SyncError';
import { combineSignals } from '../combineSignals';
import { waitForDelay } from '../waitForDelay';
import { PairingChannel } from './PairingChannel';
import type { PairingCode } from './pairingCode';

export const JOIN_TIMEOUT_MS = 60_000;
const GRANT_POLL_INTERVAL_MS = 300;

/** Returns null for a grant to another device, or one whose seed belongs to another group. */
function openGrant(
  sodium: Sodium,
  payload: SyncPayload,
  deviceKeyPair: KeyPair,
  groupId: string,
): Uint8Array | null {
  if (payload.kind !== 'joinGrant') return null;
  try {
    const seed = openSealedMessage(sodium, payload.sealedSeed, deviceKeyPair);
    return deriveGroupId(sodium, seed) === groupId ? seed : null;
  } catch {
    return null;
  }
}

async function waitForGrant(
  dependencies: SyncDependencies,
  code: PairingCode,
  deviceKeyPair: KeyPair,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { sodium, deviceInfo } = dependencies;
  const channel = new PairingChannel(dependencies, code, signal);
  let isRequestSent = false;
  for (;;) {
    try {
      for (const payload of await channel.receivePayloads()) {
        const seed = openGrant(sodium, payload, deviceKeyPair, code.groupId);
        if (seed !== null) return seed;
      }
      if (!isRequestSent) {
        await channel.sendPayload(
          encodeJoinRequest(deviceInfo.deviceName, deviceKeyPair.publicKey),
        );
        isRequestSent = true;
      }
    } catch (error) {
      if (!isTransientError(error)) throw error;
    }
    await waitForDelay(GRANT_POLL_INTERVAL_MS, signal);
  }
}

/** Asks the device that shows `code` for the seed. Rejects with `pairingExpired` if none arrives. */
export async function requestGroupAuthSeed(
  dependencies: SyncDependencies,
  code: PairingCode,
  deviceKeyPair: KeyPair,
  signal: AbortSignal,
): Promise<Uint8Array> {
  await checkRelayHealth(dependencies.relayTransport, code.relayUrl, signal);

  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), JOIN_TIMEOUT_MS);
  try {
    const grantSignal = combineSignals(signal, timeoutController.signal);
    return await waitForGrant(dependencies, code, deviceKeyPair, grantSignal);
  } catch (cause) {
    const isChannelDeleted = getSyncErrorCode(cause) === 'relayDataLost';
    if (!isChannelDeleted && !timeoutController.signal.aborted) throw cause;
    throw new SyncError('pairingExpired', 'No joinGrant arrived for the joinRequest', { cause });
  } finally {
    clearTimeout(timer);
  }
}
