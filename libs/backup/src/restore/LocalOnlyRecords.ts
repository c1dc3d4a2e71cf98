import type { RecordType, TypedRecord } from '@covey/domain';
import type { RecordReader } from '@covey/storage';
import { BACKUP_RECORD_TYPES } from '../format/backupPayloads';

/** Finds the records that are live on this device and not in a backup. A replace deletes them. */
export class LocalOnlyRecords {
  readonly idsByType = new Map<RecordType, Set<string>>();

  constructor(reader: RecordReader) {
    for (const type of BACKUP_RECORD_TYPES) {
      const rows = reader.findRows(type, { select: ['id'] });
      this.idsByType.set(type, new Set(rows.map(({ id }) => id)));
    }
  }

  excludeBackupRecord({ type, record }: TypedRecord): void {
    if (!record.deleted) this.idsByType.get(type)?.delete(record.id);
  }
}
