import { errorResponseSchema } from '@covey/relay-protocol';
import type { AxiosResponse } from 'axios';
import type { z } from 'zod';
import { SyncError, throwIfCancelled, type SyncErrorCode } from '../SyncError';
import type { RelayTransport } from './RelayTransport';

export interface RelayRequest<Result> {
  method: 'GET' | 'POST';
  url: string;
  headers?: Record<string, string>;
  body?: string;
  timeoutMs: number;
  signal?: AbortSignal;
  responseSchema: z.ZodType<Result>;
}

function classifyRefusal({ status, data }: AxiosResponse<unknown>): SyncErrorCode {
  const relayCode = errorResponseSchema.safeParse(data).data?.code;
  switch (status) {
    case 401:
    case 403:
      return relayCode === 'invalidTimestamp' ? 'clockSkew' : 'accessRefused';
    case 409:
      return 'appendConflict';
    case 410:
      return 'relayDataLost';
    case 413:
      return relayCode === 'quotaExceeded' ? 'quotaExceeded' : 'bodyTooLarge';
    case 408:
    case 429:
      return 'unreachable';
    default:
      return status >= 500 ? 'unreachable' : 'invalidResponse';
  }
}

/** Resolves to the validated response body. Every failure is a `SyncError`. */
export async function sendRelayRequest<Result>(
  { httpClient }: RelayTransport,
  { method, url, headers, body, timeoutMs, signal, responseSchema }: RelayRequest<Result>,
): Promise<Result> {
  let response: AxiosResponse<unknown>;
  try {
    response = await httpClient.request({
      method,
      url,
      headers,
      data: body,
      timeout: timeoutMs,
      signal,
      // The signature covers `body` byte for byte.
      transformRequest: [],
      validateStatus: null,
    });
  } catch (cause) {
    throwIfCancelled(signal);
    throw new SyncError('unreachable', `${method} request got no response`, { cause });
  }

  if (response.status >= 300) {
    throw new SyncError(
      classifyRefusal(response),
      `${method} request got status ${response.status}`,
    );
  }
  const result = responseSchema.safeParse(response.data);
  if (!result.success) {
    throw new SyncError('invalidResponse', `${method} response has a malformed body`, {
      cause: result.error,
    });
  }
  return result.data;
}
