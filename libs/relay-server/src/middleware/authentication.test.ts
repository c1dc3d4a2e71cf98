import { getDeletePath, getPagePath } from '@covey/relay-protocol';
import { type InMemoryRelay, startInMemoryRelay } from '@covey/test/relay/startInMemoryRelay';
import { TestGroup } from '@covey/test/relay/TestGroup';
import supertest from 'supertest';

const HOUR_MS = 3_600_000;

let relay: InMemoryRelay;
let group: TestGroup;

beforeEach(async () => {
  relay = await startInMemoryRelay();
  group = new TestGroup(relay.url);
});
afterEach(() => relay.close());

it('answers 401 to an unsigned request', async () => {
  const response = await supertest(relay.url).get(getPagePath(group.id, 0));

  expect(response).toMatchObject({ status: 401, body: { code: 'invalidSignature' } });
});

it.each([
  ['method', { method: 'GET' }],
  ['path', { path: '/health' }],
  ['body', { body: '{}' }],
] as const)('answers 401 when the signature covers another %s', async (_part, signedValues) => {
  const request = group.buildAppendRequest();

  const response = await group.sendRequest(
    request,
    group.signRequest({ ...request, ...signedValues }),
  );

  expect(response.status).toBe(401);
  expect(relay.store.envelopes).toEqual([]);
});

it('answers 401 when the signature covers another query', async () => {
  const credentials = group.signRequest({ method: 'GET', path: getPagePath(group.id, 5) });

  const response = await group.sendRequest(
    { method: 'GET', path: getPagePath(group.id, 0) },
    credentials,
  );

  expect(response.status).toBe(401);
});

it('answers 401 when the signature covers another timestamp', async () => {
  const request = group.buildAppendRequest();
  const credentials = { ...group.signRequest({ ...request, timestamp: 0 }), timestamp: Date.now() };

  expect((await group.sendRequest(request, credentials)).status).toBe(401);
});

it.each([-25, 25])('answers 401 to a timestamp that is %d hours off', async (hourCount) => {
  const timestamp = Date.now() + hourCount * HOUR_MS;

  const response = await group.sendRequest({ ...group.buildAppendRequest(), timestamp });

  expect(response).toMatchObject({ status: 401, body: { code: 'invalidTimestamp' } });
});

it.each([-23, 23])('accepts a timestamp that is %d hours off', async (hourCount) => {
  const timestamp = Date.now() + hourCount * HOUR_MS;

  expect((await group.sendRequest({ ...group.buildAppendRequest(), timestamp })).status).toBe(201);
});

it("answers 403 to another group's key", async () => {
  await group.appendEnvelopes(1);

  const response = await new TestGroup(relay.url).sendRequest({
    method: 'POST',
    path: getDeletePath(group.id),
  });

  expect(response).toMatchObject({ status: 403, body: { code: 'groupMismatch' } });
  expect(relay.store.envelopes).toHaveLength(1);
});

it("answers 403 to a WebSocket upgrade with another group's key", async () => {
  await expect(new TestGroup(relay.url).openSocket(group.id)).rejects.toThrow('403');
});
