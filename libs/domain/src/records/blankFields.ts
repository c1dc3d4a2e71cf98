import { NIL as NIL_ID } from 'uuid';
import type { FieldsOf, RecordOf, RecordType } from './recordTypes';

export const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';
export const NEUTRAL_COLOR = '#64748b';

/** The content of a purged record of each type. Also the base for a record with few fields set. */
export const BLANK_FIELDS: { [Type in RecordType]: FieldsOf<Type> } = {
  System: { name: '', enabledFeatures: [], memberTerm: null },
  Device: { name: '', platform: '', pairedAt: EPOCH_TIMESTAMP },
  CustomFieldDef: { label: '', type: 'text', order: 0 },
  Member: {
    name: '',
    pronouns: null,
    description: null,
    roles: [],
    color: NEUTRAL_COLOR,
    emoji: null,
    avatarPath: null,
    customFields: [],
    archived: false,
    isCustomFront: false,
    summaryReadAt: null,
  },
  MemberAlias: { memberId: NIL_ID, sourceApp: '' },
  Group: { name: '', color: NEUTRAL_COLOR, parentId: null, memberIds: [] },
  FrontSession: {
    memberId: NIL_ID,
    start: EPOCH_TIMESTAMP,
    end: null,
    isCofront: false,
    note: null,
  },
  FrontComment: { sessionId: NIL_ID, authorMemberId: null, text: '' },
  Channel: { name: '', memberIds: [] },
  Message: {
    channelId: NIL_ID,
    authorMemberId: NIL_ID,
    text: null,
    replyToId: null,
    attachment: null,
    reactions: [],
    editedAt: null,
  },
  Note: {
    title: '',
    body: '',
    bodyVersions: {},
    kind: 'journal',
    memberId: null,
    authorMemberId: null,
    remindAt: null,
    isPreviewHidden: false,
  },
  Habit: {
    name: '',
    schedule: { type: 'daily', days: [] },
    assignedMemberIds: [],
    color: NEUTRAL_COLOR,
  },
  HabitCompletion: { habitId: NIL_ID, date: '1970-01-01', memberId: null, completedAt: null },
  SleepLog: {
    start: EPOCH_TIMESTAMP,
    end: EPOCH_TIMESTAMP,
    quality: 1,
    memberId: null,
    note: null,
  },
  Poll: {
    question: '',
    options: [],
    multi: false,
    anonymous: false,
    expiresAt: null,
    closedAt: null,
  },
  Vote: { pollId: NIL_ID, optionIds: [], voterMemberId: NIL_ID },
};

/** Returns the content of `record`, without its metadata. */
export function getRecordFields<Type extends RecordType>(record: RecordOf<Type>): FieldsOf<Type> {
  const { id, createdAt, updatedAt, deleted, purgeAt, hlc, fieldHlcs, ...fields } = record;
  return fields as unknown as FieldsOf<Type>;
}
