import { createRelayTransport, type RelayTransport } from '@covey/sync';
import { AxiosError } from 'axios';
import { getControls, subscribeToControls } from '../previewControls';

/** The real transport, which fails like a phone in airplane mode while `isOffline` is set. */
export function createPreviewTransport(): RelayTransport {
  const transport = createRelayTransport();
  transport.httpClient.interceptors.request.use((config) => {
    if (getControls().isOffline)
      throw new AxiosError('The device is set to be offline', AxiosError.ERR_NETWORK, config);
    return config;
  });

  return {
    httpClient: transport.httpClient,
    openSocket(url, listener) {
      if (getControls().isOffline) {
        const timer = setTimeout(() => listener.onClose(), 0);
        return () => clearTimeout(timer);
      }
      const closeRealSocket = transport.openSocket(url, listener);
      const unsubscribeFromControls = subscribeToControls(() => {
        if (!getControls().isOffline) return;
        closeSocket();
        listener.onClose();
      });
      function closeSocket(): void {
        unsubscribeFromControls();
        closeRealSocket();
      }
      return closeSocket;
    },
  };
}
