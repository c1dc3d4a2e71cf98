import { strFromU8 as decodeUtf8, strToU8 as encodeUtf8 } from 'fflate';
import { z } from 'zod';

/** Increase this whenever an older app would misread a payload or drop part of it. */
export const PAYLOAD_VERSION = 1;
export const MAX_PAYLOAD_BYTE_LENGTH = 256 * 1024;
export const PAYLOAD_BLOCK_BYTE_LENGTH = 256;

const SPACE_BYTE = 0x20;

const versionSchema = z.object({ version: z.int().positive() });

export class InvalidPayloadError extends Error {
  override readonly name = 'InvalidPayloadError';
}

/** The payload was written by a newer version of the app. */
export class PayloadVersionError extends Error {
  override readonly name = 'PayloadVersionError';

  constructor(readonly version: number) {
    super(`Payload version ${version} is newer than the supported version ${PAYLOAD_VERSION}`);
  }
}

/** Joins parts of a JSON text and pads it with spaces, so that its length reveals little. */
export function joinPayloadParts(parts: Uint8Array[]): Uint8Array {
  const byteLength = parts.reduce((sum, part) => sum + part.length, 0);
  const blockCount = Math.ceil(byteLength / PAYLOAD_BLOCK_BYTE_LENGTH);
  const bytes = new Uint8Array(blockCount * PAYLOAD_BLOCK_BYTE_LENGTH).fill(SPACE_BYTE, byteLength);
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodePayload(payload: { kind: string } & Record<string, unknown>): Uint8Array {
  return joinPayloadParts([encodeUtf8(JSON.stringify({ version: PAYLOAD_VERSION, ...payload }))]);
}

/** Throws a `PayloadVersionError`, or an `InvalidPayloadError` if `schema` refuses the payload. */
export function decodePayload<Payload>(bytes: Uint8Array, schema: z.ZodType<Payload>): Payload {
  let version: number;
  try {
    const value: unknown = JSON.parse(decodeUtf8(bytes));
    version = versionSchema.parse(value).version;
    if (version <= PAYLOAD_VERSION) return schema.parse(value);
  } catch (cause) {
    throw new InvalidPayloadError(`Payload of ${bytes.length} bytes is malformed`, { cause });
  }
  throw new PayloadVersionError(version);
}
