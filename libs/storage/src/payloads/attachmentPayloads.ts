import { attachmentNameSchema, MAX_ATTACHMENT_BYTE_LENGTH } from '@covey/domain';
import { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';
import { z } from 'zod';
import type { AttachmentStore } from '../attachments';
import { encodePayload } from './payloadEncoding';

/** In base64 this is 252 KiB, which leaves room for the other fields of the payload. */
export const ATTACHMENT_CHUNK_BYTE_LENGTH = 189 * 1024;

/** The decoded fields are the arguments of `AttachmentStore.writeChunk`. */
export const attachmentChunkPayloadSchema = z.object({
  kind: z.literal('attachmentChunk'),
  name: attachmentNameSchema,
  offset: z.int().min(0).max(MAX_ATTACHMENT_BYTE_LENGTH),
  bytes: z.string().transform((base64) => decodeBase64(base64)),
  isLast: z.boolean(),
});

export interface EncodedAttachmentChunk {
  /** The encoded `attachmentChunk` payload. */
  payload: Uint8Array;
  /** Null after the last chunk. */
  nextOffset: number | null;
}

/** Reads the chunk that starts at `offset`. Resolves to null if the file is not on this device. */
export async function readAttachmentChunk(
  attachments: AttachmentStore,
  name: string,
  offset: number,
): Promise<EncodedAttachmentChunk | null> {
  const fileByteLength = await attachments.getByteLength(name);
  if (fileByteLength === null) return null;

  const endOffset = Math.min(offset + ATTACHMENT_CHUNK_BYTE_LENGTH, fileByteLength);
  const chunk = await attachments.files.readBytes(
    attachments.getPath(name),
    offset,
    endOffset - offset,
  );
  const isLast = endOffset === fileByteLength;
  const bytes = encodeBase64(chunk);
  return {
    payload: encodePayload({ kind: 'attachmentChunk', name, offset, bytes, isLast }),
    nextOffset: isLast ? null : endOffset,
  };
}

/** Awaits `handlePayload` for each chunk in order. Skips a file that is not on this device. */
export async function forEachAttachmentChunk(
  attachments: AttachmentStore,
  name: string,
  handlePayload: (payload: Uint8Array) => Promise<void>,
): Promise<void> {
  let offset: number | null = 0;
  while (offset !== null) {
    const chunk = await readAttachmentChunk(attachments, name, offset);
    if (chunk === null) return;
    await handlePayload(chunk.payload);
    offset = chunk.nextOffset;
  }
}
