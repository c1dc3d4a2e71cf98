import type { AppNavigation } from '@covey/mobile/core';
import type { SearchResult, SearchResultType } from '@covey/storage';
import { Keyboard } from 'react-native';

export function openSearchResult(
  navigation: AppNavigation,
  { type, id, parentId = id }: SearchResult,
): void {
  const navigationsByType: Record<SearchResultType, () => void> = {
    Member: () => navigation.navigate('MemberProfile', { memberId: id }),
    Group: () => navigation.navigate('GroupDetail', { groupId: id }),
    Note: () => navigation.navigate('NoteDetail', { noteId: id }),
    // `pop` returns to a thread that is already open, so that its draft has only one composer.
    Message: () =>
      navigation.navigate('ChatThread', { channelId: parentId, messageId: id }, { pop: true }),
    FrontSession: () => navigation.navigate('FrontSessionDetail', { sessionId: id }),
    FrontComment: () => navigation.navigate('FrontSessionDetail', { sessionId: parentId }),
    Habit: () => navigation.navigate('HabitDetail', { habitId: id }),
    SleepLog: () => navigation.navigate('SleepForm', { sleepLogId: id }),
    Poll: () => navigation.navigate('PollDetail', { pollId: id }),
  };
  Keyboard.dismiss();
  navigationsByType[type]();
}
