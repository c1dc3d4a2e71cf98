import type { GifSearch } from '@covey/mobile/core';
import axios from 'axios';
import { z } from 'zod';

const TIMEOUT_MS = 8000;

const httpsUrlSchema = z.url({ protocol: /^https$/ });
const responseSchema = z.array(
  z.object({ id: z.string().min(1), url: httpsUrlSchema, previewUrl: httpsUrlSchema }),
);

/** Without `endpointUrl`, every search rejects and no request is made. */
export function createGifSearch(endpointUrl: string | null): GifSearch {
  return {
    async search(term) {
      if (endpointUrl === null) throw new Error('EXPO_PUBLIC_GIF_SEARCH_URL is not set');
      const { data } = await axios.get<unknown>(endpointUrl, {
        params: { term },
        timeout: TIMEOUT_MS,
        // React Native sends cookies by default, which would let the provider link searches.
        withCredentials: false,
        // Android's HTTP cache would write the term to disk.
        headers: { 'Cache-Control': 'no-store' },
      });
      return responseSchema.parse(data);
    },
  };
}
