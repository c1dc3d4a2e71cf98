import { SIGNATURE_HEADER_NAMES, SIGNATURE_QUERY_NAMES } from '@covey/relay-protocol';
import type { RequestHandler } from 'express';
import { verifySignedRequest } from '../services/verifySignedRequest';
import { getBodyBytes } from './requestBody';

export type GroupRequestHandler = RequestHandler<{ groupId: string }>;

export function authenticateByHeaders(getNow: () => Date): GroupRequestHandler {
  return async (request, _response, next) => {
    const { method, originalUrl: path, params, headers } = request;
    const credentials = selectCredentials(headers, SIGNATURE_HEADER_NAMES);
    const body = getBodyBytes(request);
    await verifySignedRequest({ ...params, method, path, body, credentials }, getNow());
    next();
  };
}

export function authenticateByQuery(getNow: () => Date): GroupRequestHandler {
  return async (request, _response, next) => {
    const { method, path, params, query } = request;
    const credentials = selectCredentials(query, SIGNATURE_QUERY_NAMES);
    const body = getBodyBytes(request);
    await verifySignedRequest({ ...params, method, path, body, credentials }, getNow());
    next();
  };
}

function selectCredentials(
  source: Record<string, unknown>,
  names: Record<string, string>,
): Record<string, unknown> {
  return Object.fromEntries(Object.entries(names).map(([field, name]) => [field, source[name]]));
}
