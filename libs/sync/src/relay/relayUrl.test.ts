import { parseRelayUrl } from './relayUrl';

it.each([
  ['https://relay.example.org', 'https://relay.example.org'],
  [' https://relay.exam\r\nple.org/ \n', 'https://relay.example.org'],
  ['relay.example.org', 'https://relay.example.org'],
  ['relay.example.org:8443', 'https://relay.example.org:8443'],
  ['Https://Relay.Example.org:443', 'https://relay.example.org'],
  ['https://example.org/Covey/relay//', 'https://example.org/Covey/relay'],
])('normalizes %j to %s', (text, expectedUrl) => {
  expect(parseRelayUrl(text, false)).toBe(expectedUrl);
});

it.each([
  ['', 'Enter a web address'],
  ['https://', 'Enter a web address'],
  ['ftp://relay.example.org', 'Enter a web address'],
  ['http://relay.example.org', 'must start with https://'],
  ['https://user:secret@relay.example.org', 'can’t contain'],
  ['https://relay.example.org?token=1', 'can’t contain'],
  [`https://example.org/${'a'.repeat(200)}`, '200 characters or fewer'],
])('refuses %j', (text, expectedMessage) => {
  expect(() => parseRelayUrl(text, false)).toThrow(expectedMessage);
});

it('accepts HTTP when isHttpRelayAllowed is set', () => {
  expect(parseRelayUrl('http://localhost:3000/', true)).toBe('http://localhost:3000');
});
