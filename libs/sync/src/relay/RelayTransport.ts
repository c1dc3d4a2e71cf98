import type { AxiosInstance } from 'axios';

export interface SocketListener {
  onOpen(): void;
  onMessage(data: unknown): void;
  /** Also called when the connection fails to open, and possibly more than once. */
  onClose(): void;
}

/** Everything through which sync reaches the network. */
export interface RelayTransport {
  httpClient: AxiosInstance;
  /** Opens a WebSocket and returns the function that closes it. */
  openSocket(url: string, listener: SocketListener): () => void;
}
