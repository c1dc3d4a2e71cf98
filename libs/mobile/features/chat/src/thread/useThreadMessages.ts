import type { Message } from '@covey/domain';
import { usePagedQuery } from '@covey/mobile/core';
import { listNewerMessages, listOlderMessages, type ThreadPosition } from '@covey/storage';
import { useMemo } from 'react';
import type { IMessage } from 'react-native-gifted-chat';

export interface ThreadItem extends IMessage {
  message: Message;
}

interface ThreadMessages {
  /** Newest first. */
  items: ThreadItem[];
  loadOlderPage: () => void;
  loadNewerPage: () => void;
}

function buildThreadItem(message: Message): ThreadItem {
  return {
    _id: message.id,
    text: message.text ?? '',
    createdAt: Date.parse(message.createdAt),
    user: { _id: message.authorMemberId },
    message,
  };
}

/** The loaded range of a thread. It grows from `position` in both directions. */
export function useThreadMessages(position: ThreadPosition): ThreadMessages {
  const older = usePagedQuery(listOlderMessages, position);
  const newer = usePagedQuery(listNewerMessages, position);
  const items = useMemo(
    () => [...newer.records].reverse().concat(older.records).map(buildThreadItem),
    [newer.records, older.records],
  );

  return { items, loadOlderPage: older.loadNextPage, loadNewerPage: newer.loadNextPage };
}
