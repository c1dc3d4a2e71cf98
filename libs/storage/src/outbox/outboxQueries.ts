import { RECORD_TYPES, type RecordType } from '@covey/domain';
import { DEPENDENT_RECORDS, type RecordReader } from '../records';

const DEPENDENT_TYPES = Object.values(DEPENDENT_RECORDS).map(({ type }) => type);
const INDEPENDENT_TYPES = RECORD_TYPES.filter((type) => !DEPENDENT_TYPES.includes(type));

export interface PendingRecordKey {
  targetType: RecordType;
  targetId: string;
}

export function countPendingChanges(reader: RecordReader): number {
  return reader.countRecords('OutboxEntry');
}

function findKeys(reader: RecordReader, types: RecordType[], limit: number): PendingRecordKey[] {
  return reader.findRows('OutboxEntry', {
    where: { targetType: { in: types } },
    select: ['targetType', 'targetId'],
    limit,
  }) as PendingRecordKey[];
}

/** Dependents come last, because a device purges a dependent that arrives under a purged parent. */
export function listPendingRecordKeys(reader: RecordReader, limit: number): PendingRecordKey[] {
  const independentKeys = findKeys(reader, INDEPENDENT_TYPES, limit);
  if (independentKeys.length === limit) return independentKeys;
  return [...independentKeys, ...findKeys(reader, DEPENDENT_TYPES, limit - independentKeys.length)];
}

export function findPendingAttachmentName(reader: RecordReader): string | null {
  const [entry] = reader.findRows('OutboxEntry', { where: { targetType: 'Attachment' }, limit: 1 });
  return entry?.targetId ?? null;
}
