import express, { type Request, type RequestHandler } from 'express';
import { RequestError } from '../RequestError';

/** Keeps the body as bytes, because the signature covers the bytes as sent. */
export function createBodyReader(maxRequestBytes: number): RequestHandler {
  return express.raw({ type: () => true, limit: maxRequestBytes, inflate: false });
}

export function getBodyBytes({ body }: Pick<Request, 'body'>): Buffer {
  return Buffer.isBuffer(body) ? body : Buffer.alloc(0);
}

export function parseJsonBody(request: Pick<Request, 'body'>): unknown {
  try {
    return JSON.parse(getBodyBytes(request).toString());
  } catch {
    throw new RequestError('invalidRequest', 'body is not valid JSON');
  }
}
