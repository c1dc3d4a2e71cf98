import { z } from 'zod';

export const PROTOCOL_VERSION = 1;

/** The base64 length of a 24-byte XChaCha20 nonce. */
const NONCE_TEXT_LENGTH = 32;

const cursorSchema = z.int().nonnegative();
const seqSchema = z.int().positive();

const envelopeContentShape = {
  deviceId: z.uuid().lowercase(),
  nonce: z.base64().length(NONCE_TEXT_LENGTH),
  ciphertext: z.base64().min(1),
};

/** `after` is the newest `seq` that the client has read, or 0 for an empty group. */
export const appendRequestSchema = z.object({ after: cursorSchema, ...envelopeContentShape });
export type AppendRequest = z.infer<typeof appendRequestSchema>;

export const appendResponseSchema = z.object({ seq: seqSchema });
export type AppendResponse = z.infer<typeof appendResponseSchema>;

export const envelopeSchema = z.object({ seq: seqSchema, ...envelopeContentShape });
export type Envelope = z.infer<typeof envelopeSchema>;

export const pageQuerySchema = z.object({
  after: z.string().regex(/^\d+$/).transform(Number).pipe(cursorSchema),
});

export const envelopePageSchema = z.object({
  envelopes: z.array(envelopeSchema),
  headSeq: cursorSchema,
});
export type EnvelopePage = z.infer<typeof envelopePageSchema>;

/** A WebSocket message, sent as JSON text. */
export const envelopeEventSchema = envelopeSchema.pick({ seq: true, deviceId: true });
export type EnvelopeEvent = z.infer<typeof envelopeEventSchema>;

export const healthResponseSchema = z.object({ protocolVersion: z.int().positive() });
export type HealthResponse = z.infer<typeof healthResponseSchema>;
