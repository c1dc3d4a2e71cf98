import { type InMemoryRelay, startInMemoryRelay } from './startInMemoryRelay';
import { TestGroup } from './TestGroup';

let relay: InMemoryRelay;
let group: TestGroup;

beforeEach(async () => {
  relay = await startInMemoryRelay();
  group = new TestGroup(relay.url);
});
afterEach(() => relay.close());

it("delays a request beyond the client's timeout", async () => {
  relay.injectFault({ type: 'delay', delayMs: 60_000 });

  await expect(group.appendEnvelope().timeout(20)).rejects.toThrow('Timeout');
});

it('fails a request without storing its envelope', async () => {
  relay.injectFault({ type: 'fail' });

  await expect(group.appendEnvelope()).rejects.toMatchObject({ code: 'ECONNRESET' });
  expect(relay.store.envelopes).toEqual([]);
});

it('drops a response after storing the envelope', async () => {
  relay.injectFault({ type: 'dropResponse' });

  await expect(group.appendEnvelope()).rejects.toMatchObject({ code: 'ECONNRESET' });
  expect(relay.store.envelopes).toHaveLength(1);
});

it('refuses only the requests in the scope', async () => {
  relay.injectFault({ type: 'refuse', status: 403 }, { method: 'POST', requestCount: 1 });

  const responses = [
    await group.readPage(0),
    await group.appendEnvelope(),
    await group.appendEnvelope(),
  ];

  expect(responses.map(({ status }) => status)).toEqual([200, 403, 201]);
});
