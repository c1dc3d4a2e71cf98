/** Leaves out the usual scheme. An unencrypted `http://` stays visible. */
export function formatRelayAddress(relayUrl: string): string {
  return relayUrl.replace(/^https:\/\//, '');
}
