import { BOX_KEY_BYTE_LENGTH } from '@covey/crypto';
import { attachmentNameSchema } from '@covey/domain';
import {
  attachmentChunkPayloadSchema,
  decodePayload,
  encodePayload,
  recordsPayloadSchema,
} from '@covey/storage';
import { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';
import { z } from 'zod';

const bytesSchema = z.base64().transform((base64) => decodeBase64(base64));

const syncPayloadSchema = z.discriminatedUnion('kind', [
  recordsPayloadSchema,
  attachmentChunkPayloadSchema,
  z.object({ kind: z.literal('attachmentRequest'), names: z.array(attachmentNameSchema) }),
  z.object({
    kind: z.literal('joinRequest'),
    deviceName: z.string(),
    publicKey: bytesSchema.refine(({ length }) => length === BOX_KEY_BYTE_LENGTH),
  }),
  z.object({ kind: z.literal('joinGrant'), sealedSeed: bytesSchema }),
]);

export type SyncPayload = z.output<typeof syncPayloadSchema>;

export function decodeSyncPayload(bytes: Uint8Array): SyncPayload {
  return decodePayload(bytes, syncPayloadSchema);
}

/** The first payload of every log. An empty log therefore always means a deleted one. */
export function encodeInitialPayload(): Uint8Array {
  return encodePayload({ kind: 'records', records: [] });
}

export function encodeAttachmentRequest(names: string[]): Uint8Array {
  return encodePayload({ kind: 'attachmentRequest', names });
}

export function encodeJoinRequest(deviceName: string, publicKey: Uint8Array): Uint8Array {
  return encodePayload({ kind: 'joinRequest', deviceName, publicKey: encodeBase64(publicKey) });
}

export function encodeJoinGrant(sealedSeed: Uint8Array): Uint8Array {
  return encodePayload({ kind: 'joinGrant', sealedSeed: encodeBase64(sealedSeed) });
}
