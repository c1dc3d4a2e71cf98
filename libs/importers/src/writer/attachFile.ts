import type { Attachment } from '@covey/domain';
import type { ImportRecord } from '../normalizer/ImportRecord';
import { MISSING_ATTACHMENT_TEXT } from '../normalizer/normalizeChat';

export type FileAttachment = Exclude<Attachment, { kind: 'gif' }>;

/** Returns a member or message with its stored file. `attachment` is null if that was unreadable. */
export function attachFile(record: ImportRecord, attachment: FileAttachment | null): ImportRecord {
  switch (record.type) {
    case 'Member': {
      const avatarPath = attachment?.kind === 'image' ? attachment.path : null;
      return { ...record, fields: { ...record.fields, avatarPath } };
    }
    case 'Message': {
      const text = record.fields.text ?? (attachment === null ? MISSING_ATTACHMENT_TEXT : null);
      return { ...record, fields: { ...record.fields, text, attachment } };
    }
    default:
      throw new TypeError(`A ${record.type} record cannot have an attachment`);
  }
}
