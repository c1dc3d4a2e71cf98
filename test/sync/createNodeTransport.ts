import { createRelayTransport, type RelayTransport } from '@covey/sync';
import { WebSocket } from 'ws';

/** Returns the app's own transport. Node 20 has no global `WebSocket`, so this installs one. */
export function createNodeTransport(): RelayTransport {
  Object.assign(globalThis, { WebSocket });
  const transport = createRelayTransport();
  // Test relays are on the loopback interface, which a proxy from the environment cannot reach.
  transport.httpClient.defaults.proxy = false;
  return transport;
}
