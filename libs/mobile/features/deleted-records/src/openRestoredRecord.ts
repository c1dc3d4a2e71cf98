import type { AppNavigation } from '@covey/mobile/core';
import type { DeletedRecord, DeletedRecordType } from '@covey/storage';

type RecordOpener = (navigation: AppNavigation, id: string, parentId: string) => void;

const RECORD_OPENERS: Record<DeletedRecordType, RecordOpener> = {
  Member: (navigation, memberId) => navigation.navigate('MemberProfile', { memberId }),
  Group: (navigation, groupId) => navigation.navigate('GroupDetail', { groupId }),
  CustomFieldDef: (navigation) => navigation.navigate('CustomFields'),
  FrontSession: (navigation, sessionId) => navigation.navigate('FrontSessionDetail', { sessionId }),
  FrontComment: (navigation, _, sessionId) =>
    navigation.navigate('FrontSessionDetail', { sessionId }),
  Channel: (navigation, channelId) => navigation.navigate('ChatThread', { channelId }),
  Message: (navigation, messageId, channelId) =>
    navigation.navigate('ChatThread', { channelId, messageId }),
  Note: (navigation, noteId) => navigation.navigate('NoteDetail', { noteId }),
  Habit: (navigation, habitId) => navigation.navigate('HabitDetail', { habitId }),
  SleepLog: (navigation, sleepLogId) => navigation.navigate('SleepForm', { sleepLogId }),
  Poll: (navigation, pollId) => navigation.navigate('PollDetail', { pollId }),
};

export function openRestoredRecord(
  navigation: AppNavigation,
  { type, id, parent }: DeletedRecord,
): void {
  RECORD_OPENERS[type](navigation, id, parent?.id ?? '');
}
