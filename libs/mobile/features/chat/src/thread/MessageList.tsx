import { startsMessageGroup, type Message } from '@covey/domain';
import { createStyles, EmptyState, IconButton, radius, size, spacing } from '@covey/mobile/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';
import { useReducedMotion } from 'react-native-reanimated';
import { MessageRow } from '../message/MessageRow';
import { DayDivider } from './DayDivider';
import { useListScroll } from './useListScroll';
import { useThreadMessages, type ThreadItem } from './useThreadMessages';

const HIGHLIGHT_DURATION_MS = 3000;
const SCREEN_ROW_COUNT = 14;
/** Within this offset from the newest message, the list follows new messages. */
const FOLLOW_OFFSET = 200;

disableMaintenanceNotice();

export interface MessageListHandle {
  showMessage: (messageId: string) => void;
  showLatest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  channelId: string;
  /** The message to open at, or null for the newest. */
  anchor: Message | null;
  /** Asks the parent to mount the list anew at a message out of reach, or at the newest. */
  onReopen: (messageId?: string) => void;
}

export function MessageList({
  ref,
  channelId,
  anchor,
  onReopen,
}: MessageListProps): React.JSX.Element {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { items, loadOlderPage, loadNewerPage } = useThreadMessages({
    channelId,
    anchorTime: anchor && Date.parse(anchor.createdAt),
  });
  const findIndex = (messageId?: string): number => items.findIndex(({ _id }) => _id === messageId);
  const [initialIndex] = useState(() => findIndex(anchor?.id));
  const { listRef, isPositioned, scrollToIndex, onScrollToIndexFailed } = useListScroll<ThreadItem>(
    findIndex(anchor?.id),
  );
  const [highlightedId, setHighlightedId] = useState(anchor?.id);
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  const showMessage = (messageId: string): void => {
    if (scrollToIndex(findIndex(messageId), !isMotionReduced)) setHighlightedId(messageId);
    else onReopen(messageId);
  };
  const showLatest = (): void => {
    if (anchor !== null) onReopen();
    else if (items.length > 0) listRef.current.scrollToOffset({ offset: 0, animated: false });
  };
  useImperativeHandle(ref, () => ({ showMessage, showLatest }));

  useEffect(() => {
    if (highlightedId === undefined || !isPositioned) return;
    const timer = setTimeout(() => setHighlightedId(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId, isPositioned]);

  if (items.length === 0) {
    return (
      <EmptyState
        icon={MessageCircle}
        title="No messages yet"
        message="Say hello, or leave a message for whoever is out next."
      />
    );
  }
  return (
    <View style={[styles.container, !isPositioned && styles.hidden]}>
      <GiftedChat<ThreadItem>
        messages={items}
        messagesContainerRef={listRef}
        renderMessage={({ currentMessage: { message }, previousMessage }) => (
          <MessageRow
            message={message}
            startsGroup={startsMessageGroup(message, previousMessage?.message)}
            isHighlighted={message.id === highlightedId}
          />
        )}
        renderDay={({ createdAt }) => <DayDivider time={createdAt} />}
        isDayAnimationEnabled={false}
        renderTypingIndicator={() => null}
        // The composer and the keyboard handling are outside, so that they outlive a reopened list.
        renderInputToolbar={() => null}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ enabled: false }}
        listProps={{
          testID: 'message-list',
          contentContainerStyle: styles.content,
          initialNumToRender: initialIndex + SCREEN_ROW_COUNT,
          keyboardDismissMode: 'on-drag',
          maintainVisibleContentPosition: {
            minIndexForVisible: 0,
            autoscrollToTopThreshold: anchor === null ? FOLLOW_OFFSET : undefined,
          },
          onEndReached: loadOlderPage,
          onEndReachedThreshold: 2,
          onStartReached: isPositioned ? loadNewerPage : undefined,
          onStartReachedThreshold: 2,
          onScroll: ({ contentOffset }) => setIsScrolledBack(contentOffset.y > FOLLOW_OFFSET),
          onScrollToIndexFailed,
        }}
      />
      {isScrolledBack && (
        <View style={styles.latestButton}>
          <IconButton
            icon={ChevronDown}
            label="Go to the latest message"
            variant="plain"
            onPress={showLatest}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  hidden: { opacity: 0 },
  content: { paddingVertical: spacing.md },
  latestButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radius.full,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
