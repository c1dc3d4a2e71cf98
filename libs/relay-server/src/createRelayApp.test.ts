import { buildSignatureQuery, getEventsPath } from '@covey/relay-protocol';
import { type InMemoryRelay, startInMemoryRelay } from '@covey/test/relay/startInMemoryRelay';
import { TestGroup } from '@covey/test/relay/TestGroup';
import supertest from 'supertest';

let relay: InMemoryRelay;

afterEach(() => relay.close());

function requestHealth(headers: Record<string, string> = {}) {
  return supertest(relay.url).get('/health').set(headers);
}

it('answers 413 to a body over maxRequestBytes', async () => {
  relay = await startInMemoryRelay({ limits: { maxRequestBytes: 1000 } });

  const response = await new TestGroup(relay.url).appendEnvelope({ ciphertext: 'A'.repeat(1000) });

  expect(response).toMatchObject({ status: 413, body: { code: 'bodyTooLarge' } });
});

it('answers 404 to an unknown path', async () => {
  relay = await startInMemoryRelay();

  expect(await supertest(relay.url).get('/groups')).toMatchObject({
    status: 404,
    body: { code: 'notFound' },
  });
});

it('answers 400 to an events request that is not an upgrade', async () => {
  relay = await startInMemoryRelay();
  const group = new TestGroup(relay.url);
  const path = getEventsPath(group.id);
  const query = buildSignatureQuery(group.signRequest({ method: 'GET', path }));

  expect((await supertest(relay.url).get(`${path}?${query}`)).status).toBe(400);
});

describe('rate limit', () => {
  it('answers 429 with Retry-After', async () => {
    relay = await startInMemoryRelay({ limits: { maxRequestsPerMinute: 1 } });
    await requestHealth();

    const response = await requestHealth();

    expect(response.status).toBe(429);
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('applies to WebSocket upgrades', async () => {
    relay = await startInMemoryRelay({ limits: { maxRequestsPerMinute: 1 } });
    await requestHealth();

    await expect(new TestGroup(relay.url).openSocket()).rejects.toThrow('429');
  });

  it.each([
    { trustedProxyCount: 0, expectedStatus: 429 },
    { trustedProxyCount: 1, expectedStatus: 200 },
  ])(
    'answers $expectedStatus to a second forwarded address with $trustedProxyCount trusted proxies',
    async ({ trustedProxyCount, expectedStatus }) => {
      relay = await startInMemoryRelay({ trustedProxyCount, limits: { maxRequestsPerMinute: 1 } });
      await requestHealth({ 'X-Forwarded-For': '192.0.2.1' });

      expect((await requestHealth({ 'X-Forwarded-For': '192.0.2.2' })).status).toBe(expectedStatus);
    },
  );
});

describe('CORS', () => {
  it('allows no origin by default', async () => {
    relay = await startInMemoryRelay();

    const response = await requestHealth({ Origin: 'https://example.org' });

    expect(response.get('Access-Control-Allow-Origin')).toBeUndefined();
  });

  it('allows a listed origin', async () => {
    relay = await startInMemoryRelay({ corsOrigins: ['https://example.org'] });

    const response = await requestHealth({ Origin: 'https://example.org' });

    expect(response.get('Access-Control-Allow-Origin')).toBe('https://example.org');
  });
});

it("answers 503 to a store failure and logs none of the error's values", async () => {
  const logger = { info: jest.fn(), warn: jest.fn(), error: jest.fn() };
  relay = await startInMemoryRelay({ logger });
  const group = new TestGroup(relay.url);
  const error = Object.assign(new Error(`Failing row contains ${group.id}`), { code: '53100' });
  jest.spyOn(relay.store, 'appendEnvelope').mockRejectedValue(error);

  const response = await group.appendEnvelope();

  expect(response.status).toBe(503);
  expect(logger.error.mock.calls).toEqual([['POST request failed: Error 53100']]);
});
