import { getMessagePreview, type Message } from '@covey/domain';
import { useDateFormatter, useToday } from '@covey/mobile/core';
import { ListRow, Sheet, spacing, useCloseSheet } from '@covey/mobile/ui';
import { StyleSheet, View } from 'react-native';
import { QuotedMessage } from '../message/QuotedMessage';
import type { Thread } from '../thread/ThreadContext';
import { ReactionPicker } from './ReactionPicker';
import { useMessageActions } from './useMessageActions';

/** A sheet renders outside `ThreadContext`, so it receives `thread` as a prop. */
export function MessageActionsSheet({
  message,
  thread,
}: {
  message: Message;
  thread: Thread;
}): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const today = useToday();
  const { formatDayAndTime } = useDateFormatter();
  const actions = useMessageActions(message, thread);
  const { authorMemberId, createdAt, editedAt } = message;

  return (
    <Sheet
      title={formatDayAndTime(createdAt, today)}
      message={editedAt === null ? undefined : `Edited: ${formatDayAndTime(editedAt, today)}`}
    >
      <QuotedMessage quote={{ authorMemberId, preview: getMessagePreview(message) }} />
      <ReactionPicker
        message={message}
        channel={thread.channel}
        initialMemberId={thread.speakerId}
      />
      <View style={styles.actions}>
        {actions.map(({ onPress, ...rowProps }) => (
          <ListRow key={rowProps.title} {...rowProps} onPress={() => closeSheet(onPress)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { marginHorizontal: -spacing.gutter } });
