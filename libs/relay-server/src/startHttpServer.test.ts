import { EventEmitter, once } from 'node:events';
import supertest from 'supertest';
import { startHttpServer } from './startHttpServer';

async function startServerWithPendingRequest() {
  const requests = new EventEmitter();
  const server = await startHttpServer((_request, response) => requests.emit('request', response), {
    host: '127.0.0.1',
    port: 0,
  });
  const outcome = supertest(`http://127.0.0.1:${server.port}`)
    .get('/')
    .then(
      ({ text }) => text,
      ({ code }) => code,
    );
  const [serverResponse] = await once(requests, 'request');
  return { server, serverResponse, outcome };
}

it('finishes a request in progress before it closes', async () => {
  const { server, serverResponse, outcome } = await startServerWithPendingRequest();

  const closing = server.close(60_000);
  serverResponse.end('finished');
  await closing;

  expect(await outcome).toBe('finished');
});

it('closes a connection whose request exceeds the timeout', async () => {
  const { server, outcome } = await startServerWithPendingRequest();

  await server.close(0);

  expect(await outcome).toBe('ECONNRESET');
});
