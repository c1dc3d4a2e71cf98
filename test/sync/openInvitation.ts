import { parsePairingCode, type PairingCode } from '@covey/sync';
import type { TestDevice } from './TestDevice';

type PairingDevice = Pick<TestDevice, 'service' | 'sodium'>;

export interface TestInvitation {
  codeText: string;
  code: PairingCode;
  grantedNames: string[];
  /** Resolves once the temporary group is deleted. */
  close(): Promise<unknown>;
}

/** Does what opening the pairing screen does. The device's service must be started. */
export function openInvitation({ service, sodium }: PairingDevice): Promise<TestInvitation> {
  const controller = new AbortController();
  const grantedNames: string[] = [];
  return new Promise((resolve, reject) => {
    function closeInvitation(): Promise<unknown> {
      controller.abort();
      return closure;
    }
    const listener = {
      onCodeReady: (codeText: string) =>
        resolve({
          codeText,
          code: parsePairingCode(sodium, codeText, true),
          grantedNames,
          close: closeInvitation,
        }),
      onDeviceGranted: (deviceName: string) => grantedNames.push(deviceName),
    };
    const closure = service.hostInvitation(listener, controller.signal).catch(reject);
  });
}

export async function pairDevices(inviter: PairingDevice, joiner: PairingDevice): Promise<void> {
  const invitation = await openInvitation(inviter);
  await joiner.service.joinGroup(invitation.code, new AbortController().signal);
  await invitation.close();
}
