import { DEFAULT_RELAY_LIMITS } from '@covey/relay-protocol';
import { readRelayConfig } from './readRelayConfig';

const DATABASE_URL = 'postgresql://covey@localhost/covey';

it('needs only DATABASE_URL', () => {
  expect(readRelayConfig({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    address: { port: 3000 },
    corsOrigins: [],
    trustedProxyCount: 0,
    limits: DEFAULT_RELAY_LIMITS,
  });
});

it('reads each limit from its variable', () => {
  const { limits } = readRelayConfig({
    DATABASE_URL,
    MAX_REQUEST_BYTES: '1',
    MAX_PAGE_BYTES: '2',
    MAX_PAGE_ENVELOPES: '3',
    MAX_GROUP_BYTES: '4',
    MAX_REQUESTS_PER_MINUTE: '5',
  });

  expect(limits).toEqual({
    maxRequestBytes: 1,
    maxPageBytes: 2,
    maxPageEnvelopes: 3,
    maxGroupBytes: 4,
    maxRequestsPerMinute: 5,
  });
});

it('treats a blank variable as unset', () => {
  expect(readRelayConfig({ DATABASE_URL, PORT: ' ' }).address.port).toBe(3000);
});

it('reads origins that have spaces and trailing slashes', () => {
  const CORS_ORIGINS = 'https://a.example.org/, http://localhost:8081,';

  expect(readRelayConfig({ DATABASE_URL, CORS_ORIGINS }).corsOrigins).toEqual([
    'https://a.example.org',
    'http://localhost:8081',
  ]);
});

it.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL is required'],
  [{ PORT: 'http' }, 'PORT must be an integer from 0 to 65535, received "http"'],
  [{ PORT: '65536' }, 'PORT must be an integer from 0 to 65535, received "65536"'],
  [{ MAX_PAGE_BYTES: '0' }, 'MAX_PAGE_BYTES must be an integer of at least 1, received "0"'],
  [{ CORS_ORIGINS: '*' }, 'CORS_ORIGINS must list origins'],
])('rejects %j', (variables, expectedMessage) => {
  expect(() => readRelayConfig({ DATABASE_URL, ...variables })).toThrow(expectedMessage);
});

it('does not quote an invalid DATABASE_URL, which can hold a password', () => {
  expect(() => readRelayConfig({ DATABASE_URL: 'mysql://covey:secret@localhost' })).toThrow(
    /^DATABASE_URL must start with postgresql:\/\/$/,
  );
});
