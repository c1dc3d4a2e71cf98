import type { Message } from '@covey/domain';
import { useRecordStore, type RouteParams } from '@covey/mobile/core';
import { getMessage } from '@covey/storage';
import { memo, useState, type Ref } from 'react';
import { MessageList, type MessageListHandle } from './MessageList';

interface AnchoredMessageListProps {
  ref: Ref<MessageListHandle>;
  routeParams: RouteParams['ChatThread'];
}

/** Mounts a new list for each distant jump, so that the messages in between are never loaded. */
export const AnchoredMessageList = memo(function AnchoredMessageList({
  ref,
  routeParams,
}: AnchoredMessageListProps): React.JSX.Element {
  const store = useRecordStore();
  const findAnchor = (messageId?: string): Message | null =>
    messageId === undefined ? null : getMessage(store, messageId);
  const [list, setList] = useState(() => ({
    key: 0,
    anchor: findAnchor(routeParams.messageId),
    routeParams,
  }));

  const remountList = (messageId?: string): void =>
    setList({ key: list.key + 1, anchor: findAnchor(messageId), routeParams });
  // A search result navigates back to this screen with new parameters.
  if (routeParams !== list.routeParams) remountList(routeParams.messageId);

  return (
    <MessageList
      key={list.key}
      ref={ref}
      channelId={routeParams.channelId}
      anchor={list.anchor}
      onRemount={remountList}
    />
  );
});
