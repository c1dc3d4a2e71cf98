import { MASTER_KEY_BYTE_LENGTH, sealMessage, type Sodium } from '@covey/crypto';
import { openGroupLog } from '../group/openGroupLog';
import { encodeInitialPayload, encodeJoinGrant, type SyncPayload } from '../log/syncPayloads';
import type { SyncDependencies } from '../SyncDependencies';
import { isTransientError } from '../SyncError';
import { waitForDelay } from '../waitForDelay';
import { PairingChannel } from './PairingChannel';
import { formatPairingCode } from './pairingCode';

const REQUEST_POLL_INTERVAL_MS = 1000;

type JoinRequest = Extract<SyncPayload, { kind: 'joinRequest' }>;

export interface InvitationListener {
  onCodeReady: (codeText: string) => void;
  onDeviceGranted: (deviceName: string) => void;
}

async function answerJoinRequests(
  sodium: Sodium,
  channel: PairingChannel,
  groupAuthSeed: Uint8Array,
  { onDeviceGranted }: InvitationListener,
  signal: AbortSignal,
): Promise<never> {
  const openRequests = new Set<JoinRequest>();
  for (;;) {
    const grantedNames: string[] = [];
    try {
      for (const payload of await channel.receivePayloads()) {
        if (payload.kind === 'joinRequest') openRequests.add(payload);
      }
      for (const request of openRequests) {
        const sealedSeed = sealMessage(sodium, groupAuthSeed, request.publicKey);
        await channel.sendPayload(encodeJoinGrant(sealedSeed));
        openRequests.delete(request);
        grantedNames.push(request.deviceName);
      }
    } catch (error) {
      if (!isTransientError(error)) throw error;
    }
    // A user closes the screen on seeing the name, so the joining device first gets time to fetch.
    await waitForDelay(REQUEST_POLL_INTERVAL_MS, signal);
    for (const deviceName of grantedNames) onDeviceGranted(deviceName);
  }
}

/**
 * Issues a pairing code and grants every request made with it. It never resolves: when `signal` is
 * aborted, it deletes the temporary group and rejects with `cancelled`.
 */
export async function hostInvitation(
  dependencies: SyncDependencies,
  listener: InvitationListener,
  signal: AbortSignal,
): Promise<never> {
  const { sodium } = dependencies;
  const { access, client } = await openGroupLog(dependencies, signal);
  const code = {
    relayUrl: access.relayUrl,
    groupId: client.groupId,
    groupKey: access.keys.groupKey,
    pairingSecret: sodium.randombytes_buf(MASTER_KEY_BYTE_LENGTH),
  };
  try {
    const channel = new PairingChannel(dependencies, code, signal);
    await channel.sendPayload(encodeInitialPayload());
    listener.onCodeReady(formatPairingCode(sodium, code));
    return await answerJoinRequests(sodium, channel, access.keys.groupAuthSeed, listener, signal);
  } finally {
    // If the deletion fails, the code is still useless, because no device answers it any more.
    await Promise.allSettled([new PairingChannel(dependencies, code).deleteChannel()]);
  }
}
