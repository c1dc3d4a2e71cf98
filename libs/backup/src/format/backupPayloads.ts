import { RECORD_TYPES } from '@covey/domain';
import {
  attachmentChunkPayloadSchema,
  decodePayload,
  PayloadVersionError,
  recordsPayloadSchema,
} from '@covey/storage';
import { z } from 'zod';
import { BackupError } from '../BackupError';

/** Paired devices belong to a sync group, so a backup neither holds nor changes them. */
export const BACKUP_RECORD_TYPES = RECORD_TYPES.filter((type) => type !== 'Device');

const backupPayloadSchema = z.discriminatedUnion('kind', [
  recordsPayloadSchema,
  attachmentChunkPayloadSchema,
  z.object({ kind: z.literal('backupStart'), createdAt: z.iso.datetime() }),
  z.object({ kind: z.literal('backupEnd') }),
]);

export type BackupPayload = z.output<typeof backupPayloadSchema>;

export function decodeBackupPayload(bytes: Uint8Array): BackupPayload {
  try {
    return decodePayload(bytes, backupPayloadSchema);
  } catch (cause) {
    const code = cause instanceof PayloadVersionError ? 'newerVersion' : 'corrupted';
    throw new BackupError(code, 'A chunk holds an unsupported payload', { cause });
  }
}
