import type { RecordCounts } from '@covey/backup';
import type { MemberTerm } from '@covey/domain';
import { listRecordCounts } from '@covey/mobile/core';

/** Omits the types that are only parts or containers of others, such as votes and channels. */
export function listBackupCounts(
  { Channel, CustomFieldDef, FrontComment, HabitCompletion, Vote, ...counts }: RecordCounts,
  memberTerm: MemberTerm,
  attachmentCount = 0,
): ReturnType<typeof listRecordCounts> {
  return listRecordCounts({ ...counts, Attachment: attachmentCount }, memberTerm);
}
