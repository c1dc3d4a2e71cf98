import { ValidationError } from '@covey/domain';
import { getSyncErrorCode, type SyncErrorCode } from '@covey/sync';

export interface SyncErrorText {
  title: string;
  message: string;
  /** Whether Reset sync is a way out of the error. */
  offersReset?: boolean;
}

const INTERRUPTION_TEXT = {
  title: 'Interrupted',
  message: 'That didn’t finish. Please try again.',
};

export const SYNC_ERROR_TEXTS: Record<SyncErrorCode, SyncErrorText> = {
  accessRefused: {
    title: 'Access refused',
    message:
      'The relay refused this device. Ask whoever runs it, or set up sync with another relay.',
    offersReset: true,
  },
  appendConflict: INTERRUPTION_TEXT,
  bodyTooLarge: {
    title: 'Upload refused',
    message:
      'The relay refused a change as too large. Ask whoever runs it to allow requests of 512 KiB, or use another relay.',
    offersReset: true,
  },
  cancelled: INTERRUPTION_TEXT,
  clockSkew: {
    title: 'Check the date',
    message:
      'This device’s date is more than a day away from the relay’s. Correct it in your phone’s settings, then try again.',
  },
  invalidResponse: {
    title: 'No relay found',
    message:
      'That address didn’t answer as a Covey relay. Check the address, and whether your Wi-Fi needs a sign-in.',
  },
  keysMissing: {
    title: 'Keys missing',
    message:
      'This device no longer has its sync keys. Everything on it is safe. Reset sync, then pair again.',
    offersReset: true,
  },
  keysUnreadable: {
    title: 'Sync paused',
    message:
      'Covey can’t read its sync keys right now. Your changes are saved on this device. Try again, or restart your phone.',
  },
  localFailure: {
    title: 'Couldn’t save',
    message: 'Check that your phone has free space, then try again.',
  },
  pairingExpired: {
    title: 'No answer',
    message:
      'The code has expired, or the pairing screen on the other device is closed. Keep that screen open while you join.',
  },
  protocolMismatch: {
    title: 'Versions differ',
    message: 'This relay and this app are different versions. Update the older one.',
  },
  quotaExceeded: {
    title: 'Relay is full',
    message:
      'Your space on the relay is used up. To clear old history, reset sync and delete the relay data, then pair again.',
    offersReset: true,
  },
  relayDataLost: {
    title: 'Sync stopped',
    message:
      'The relay’s data was deleted or damaged. This also happens when a device is removed. Everything on this device is safe. Reset sync, then pair again.',
    offersReset: true,
  },
  unreachable: {
    title: 'No connection',
    message: 'Can’t reach the relay. Check your connection, then try again.',
  },
  updateRequired: {
    title: 'Update needed',
    message: 'Another device uses a newer Covey. Update this app to keep syncing.',
  },
};

export function getSyncErrorText(error: unknown): SyncErrorText {
  return SYNC_ERROR_TEXTS[getSyncErrorCode(error)];
}

/** Forms and actions show the message of a `ValidationError` only. */
export function rethrowWithUserText(error: unknown): never {
  throw new ValidationError(getSyncErrorText(error).message);
}
