import { z } from 'zod';
import { attachmentChunkPayloadSchema } from './attachmentPayloads';
import { decodePayload } from './payloadEncoding';
import { recordsPayloadSchema } from './recordPayloads';

const contentPayloadSchema = z.discriminatedUnion('kind', [
  recordsPayloadSchema,
  attachmentChunkPayloadSchema,
]);

/** The payload kinds that sync and backup share. */
export type ContentPayload = z.output<typeof contentPayloadSchema>;

/** Throws a `PayloadVersionError` or an `InvalidPayloadError`. */
export function decodeContentPayload(bytes: Uint8Array): ContentPayload {
  return decodePayload(bytes, contentPayloadSchema);
}
