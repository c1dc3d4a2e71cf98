import { RECORD_TYPES, type RecordType } from '@covey/domain';
import { DEPENDENT_RECORDS, type RecordReader } from '../records';

const PARENT_TYPES = RECORD_TYPES.filter((type) => type in DEPENDENT_RECORDS);
const OTHER_TYPES = RECORD_TYPES.filter((type) => !PARENT_TYPES.includes(type));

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

/**
 * Parents come last. A device that received a deleted parent before its dependents' tombstones
 * would treat those dependents as concurrent writes, and postpone the parent's purge.
 */
export function listPendingRecordKeys(reader: RecordReader, limit: number): PendingRecordKey[] {
  const otherKeys = findKeys(reader, OTHER_TYPES, limit);
  if (otherKeys.length === limit) return otherKeys;
  return [...otherKeys, ...findKeys(reader, PARENT_TYPES, limit - otherKeys.length)];
}

export function findPendingAttachmentName(reader: RecordReader): string | null {
  const [entry] = reader.findRows('OutboxEntry', { where: { targetType: 'Attachment' }, limit: 1 });
  return entry?.targetId ?? null;
}
