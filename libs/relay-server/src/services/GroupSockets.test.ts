import { once } from 'node:events';
import { type InMemoryRelay, startInMemoryRelay } from '@covey/test/relay/startInMemoryRelay';
import { TestGroup, waitForClose, waitForMessage } from '@covey/test/relay/TestGroup';

const PING_INTERVAL_MS = 30_000;

let relay: InMemoryRelay;
let group: TestGroup;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout'] });
  relay = await startInMemoryRelay();
  group = new TestGroup(relay.url);
});
afterEach(async () => {
  await relay.close();
  jest.useRealTimers();
});

it('pushes an append to every socket of the group', async () => {
  const messages = [
    waitForMessage(await group.openSocket()),
    waitForMessage(await group.openSocket()),
  ];

  await group.appendEnvelopes(1);

  expect(await Promise.all(messages)).toMatchObject([{ seq: 1 }, { seq: 1 }]);
});

it('terminates a socket that does not answer a ping', async () => {
  const closeCode = waitForClose(await group.openSocket());

  jest.advanceTimersByTime(2 * PING_INTERVAL_MS);

  expect(await closeCode).toBe(1006);
});

it('keeps a socket that answers a ping', async () => {
  const socket = await group.openSocket();
  jest.advanceTimersByTime(PING_INTERVAL_MS);
  await once(socket, 'ping');
  // The relay's pong follows its receipt of the client's pong.
  socket.ping();
  await once(socket, 'pong');

  jest.advanceTimersByTime(PING_INTERVAL_MS);

  await expect(once(socket, 'ping')).resolves.toHaveLength(1);
});

it('closes a socket that sends an oversized message', async () => {
  const socket = await group.openSocket();

  socket.send('x'.repeat(1000));

  expect(await waitForClose(socket)).toBe(1009);
});
