import { RECORD_SCHEMAS, RECORD_TYPES, type RecordType, type TypedRecord } from '@covey/domain';
import { strToU8 as encodeUtf8 } from 'fflate';
import { z } from 'zod';
import { joinPayloadParts, MAX_PAYLOAD_BYTE_LENGTH, PAYLOAD_VERSION } from './payloadEncoding';

const PREFIX = encodeUtf8(`{"version":${PAYLOAD_VERSION},"kind":"records","records":[`);
const SEPARATOR = encodeUtf8(',');
const SUFFIX = encodeUtf8(']}');
const MAX_LIST_BYTE_LENGTH = MAX_PAYLOAD_BYTE_LENGTH - PREFIX.length - SUFFIX.length;

function createTypedRecordSchema(type: RecordType): z.ZodObject {
  return z.object({ type: z.literal(type), record: RECORD_SCHEMAS[type] });
}

const typedRecordSchema: z.ZodType = z.discriminatedUnion(
  'type',
  RECORD_TYPES.map(createTypedRecordSchema) as [z.ZodObject, ...z.ZodObject[]],
);

export const recordsPayloadSchema = z.object({
  kind: z.literal('records'),
  records: z.array(typedRecordSchema as z.ZodType<TypedRecord>),
});

export interface RecordBatch {
  records: TypedRecord[];
  /** The encoded `records` payload. */
  payload: Uint8Array;
}

function buildBatch(entries: { record: TypedRecord; bytes: Uint8Array }[]): RecordBatch {
  const listParts = entries.flatMap(({ bytes }) => [SEPARATOR, bytes]).slice(1);
  return {
    records: entries.map(({ record }) => record),
    payload: joinPayloadParts([PREFIX, ...listParts, SUFFIX]),
  };
}

/**
 * Encodes `records` lazily, in order, as payloads of at most `MAX_PAYLOAD_BYTE_LENGTH`. A record
 * that exceeds the limit on its own gets a longer payload to itself.
 */
export function* encodeRecordBatches(records: Iterable<TypedRecord>): Generator<RecordBatch, void> {
  let entries: { record: TypedRecord; bytes: Uint8Array }[] = [];
  let listByteLength = 0;
  for (const record of records) {
    const bytes = encodeUtf8(JSON.stringify(record));
    if (entries.length > 0 && listByteLength + bytes.length > MAX_LIST_BYTE_LENGTH) {
      yield buildBatch(entries);
      entries = [];
      listByteLength = 0;
    }
    entries.push({ record, bytes });
    listByteLength += bytes.length + SEPARATOR.length;
  }
  if (entries.length > 0) yield buildBatch(entries);
}
