import { createPublicKey, type KeyObject, verify } from 'node:crypto';
import { promisify } from 'node:util';
import { buildSignedString, formatGroupId, MAX_TIMESTAMP_SKEW_MS } from '@covey/relay-protocol';
import { z } from 'zod';
import { parseRequestInput, RequestError } from '../RequestError';
import { hashBytes } from './hashBytes';

const PUBLIC_KEY_BYTE_LENGTH = 32;
const SIGNATURE_BYTE_LENGTH = 64;

/** The callback form runs on the thread pool. */
const verifySignature = promisify(verify);

const credentialsSchema = z.object({
  publicKey: createBytesSchema(PUBLIC_KEY_BYTE_LENGTH),
  timestamp: z
    .string()
    .regex(/^-?\d{1,15}$/)
    .transform(Number),
  signature: createBytesSchema(SIGNATURE_BYTE_LENGTH),
});

export interface SignedRequest {
  groupId: string;
  method: string;
  path: string;
  body: Uint8Array;
  credentials: unknown;
}

/** Rejects unless the key that hashes to `groupId` signed the request recently. */
export async function verifySignedRequest(
  { groupId, method, path, body, credentials }: SignedRequest,
  now: Date,
): Promise<void> {
  const { publicKey, timestamp, signature } = parseRequestInput(
    credentialsSchema,
    credentials,
    'invalidSignature',
  );
  const signedString = buildSignedString({ method, path, timestamp, bodyHash: hashBytes(body) });
  if (
    !(await verifySignature(null, Buffer.from(signedString), importPublicKey(publicKey), signature))
  ) {
    throw new RequestError('invalidSignature', 'signature does not match the request');
  }
  if (Math.abs(now.getTime() - timestamp) > MAX_TIMESTAMP_SKEW_MS) {
    throw new RequestError(
      'invalidTimestamp',
      `timestamp ${timestamp} is more than ${MAX_TIMESTAMP_SKEW_MS} ms from ${now.getTime()}`,
    );
  }
  if (formatGroupId(hashBytes(publicKey)) !== groupId) {
    throw new RequestError('groupMismatch', 'publicKey does not hash to groupId');
  }
}

function importPublicKey(publicKey: Buffer): KeyObject {
  const key = { kty: 'OKP', crv: 'Ed25519', x: publicKey.toString('base64url') };
  return createPublicKey({ format: 'jwk', key });
}

function createBytesSchema(byteLength: number): z.ZodType<Buffer> {
  return z
    .base64()
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((bytes) => bytes.length === byteLength, `must be ${byteLength} bytes`);
}
