import axios from 'axios';
import type { RelayTransport, SocketListener } from './RelayTransport';

function openSocket(url: string, listener: SocketListener): () => void {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = (event) => listener.onMessage(event.data);
  socket.onerror = () => listener.onClose();
  socket.onclose = () => listener.onClose();
  return () => socket.close();
}

export function createRelayTransport(): RelayTransport {
  // Without credentials, a relay cannot link a device's groups through a cookie.
  return { httpClient: axios.create({ withCredentials: false }), openSocket };
}
