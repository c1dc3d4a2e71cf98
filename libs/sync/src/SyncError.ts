export type SyncErrorCode =
  /** 401 or 403. */
  | 'accessRefused'
  /** 409: another device appended first. */
  | 'appendConflict'
  /** 413 for a single request. */
  | 'bodyTooLarge'
  /** The operation's signal was aborted, or the device left the group. */
  | 'cancelled'
  /** 401 because the device's date is more than 24 hours off. */
  | 'clockSkew'
  /** The answer is not a relay's: a wrong address, or a captive portal. */
  | 'invalidResponse'
  | 'keysMissing'
  | 'keysUnreadable'
  /** The database, the file system or the keychain refused a write. */
  | 'localFailure'
  | 'pairingExpired'
  | 'protocolMismatch'
  /** 413 for the group's total. */
  | 'quotaExceeded'
  /** 410, or an envelope that fails decryption. */
  | 'relayDataLost'
  /** A network error, a timeout, 429 or 5xx. */
  | 'unreachable'
  /** A payload has a newer version than this app reads. */
  | 'updateRequired';

export class SyncError extends Error {
  override readonly name = 'SyncError';

  constructor(
    readonly code: SyncErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  return error instanceof SyncError ? error.code : 'localFailure';
}

/** Returns whether the same request can succeed later without any action by the user. */
export function isTransientError(error: unknown): boolean {
  const code = getSyncErrorCode(error);
  return code === 'unreachable' || code === 'invalidResponse' || code === 'appendConflict';
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new SyncError('cancelled', 'signal is aborted');
}
