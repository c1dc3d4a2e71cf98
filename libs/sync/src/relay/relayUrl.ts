import { ValidationError } from '@covey/domain';

/** Keeps the pairing code short enough for a QR code that a phone camera can read. */
const MAX_RELAY_URL_LENGTH = 200;
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;

function createUrlError(message: string): ValidationError {
  return new ValidationError(message, 'relayUrl');
}

/** Removes the spaces, line breaks and invisible characters that copying adds to a code or URL. */
export function removeWhitespace(text: string): string {
  return text.replace(/[\s\u00ad\u200b-\u200f\u2060]/g, '');
}

function parseHttpUrl(address: string): URL | null {
  try {
    const url = new URL(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}

/** Returns the relay's base URL without a trailing slash, or throws a `ValidationError`. */
export function parseRelayUrl(text: string, isHttpRelayAllowed: boolean): string {
  const url = parseHttpUrl(removeWhitespace(text));
  if (url === null) {
    throw createUrlError('Enter a web address, such as https://relay.example.org.');
  }
  if (url.protocol === 'http:' && !isHttpRelayAllowed) {
    throw createUrlError('The relay address must start with https://.');
  }
  if (url.username + url.password + url.search + url.hash !== '') {
    throw createUrlError('The relay address can’t contain “@”, “?” or “#”.');
  }
  const relayUrl = url.origin + url.pathname.replace(/\/+$/, '');
  if (relayUrl.length > MAX_RELAY_URL_LENGTH) {
    throw createUrlError(`Use a relay address of ${MAX_RELAY_URL_LENGTH} characters or fewer.`);
  }
  return relayUrl;
}
