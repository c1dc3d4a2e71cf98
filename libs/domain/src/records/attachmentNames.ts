import type { RecordOf, RecordType } from './recordTypes';

/** Returns the name of the file that `record` references, if any. */
export function getAttachmentName(record: RecordOf<RecordType>): string | null {
  if ('avatarPath' in record) return record.avatarPath;
  if (!('attachment' in record) || record.attachment === null) return null;
  return record.attachment.kind === 'gif' ? null : record.attachment.path;
}
