import type { RecordType } from '@covey/domain';
import type { RecordReader } from '../records';

export interface PendingRecordKey {
  targetType: RecordType;
  targetId: string;
}

export function countPendingChanges(reader: RecordReader): number {
  return reader.countRecords('OutboxEntry');
}

export function listPendingRecordKeys(reader: RecordReader, limit: number): PendingRecordKey[] {
  return reader.findRows('OutboxEntry', {
    where: { targetType: { not: 'Attachment' } },
    select: ['targetType', 'targetId'],
    limit,
  }) as PendingRecordKey[];
}

export function findPendingAttachmentName(reader: RecordReader): string | null {
  const [entry] = reader.findRows('OutboxEntry', { where: { targetType: 'Attachment' }, limit: 1 });
  return entry?.targetId ?? null;
}
