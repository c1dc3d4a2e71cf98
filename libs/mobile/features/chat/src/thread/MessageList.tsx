import { startsMessageGroup, type Message } from '@covey/domain';
import { createStyles, EmptyState, IconButton, radius, size, spacing } from '@covey/mobile/ui';
import { PAGE_SIZE } from '@covey/storage';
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
/** Within this offset from the newest message, the list scrolls to a new message. */
const AUTOSCROLL_THRESHOLD = 200;
/** Every send reads the loaded range again, so a return to the newest message drops a longer one. */
const MAX_RETAINED_ITEM_COUNT = 3 * PAGE_SIZE;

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
  /** Requests a new list at `messageId`, or at the newest message if it is undefined. */
  onRemount: (messageId?: string) => void;
}

export function MessageList({
  ref,
  channelId,
  anchor,
  onRemount,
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
    else onRemount(messageId);
  };
  const showLatest = (): void => {
    if (anchor !== null || items.length > MAX_RETAINED_ITEM_COUNT) onRemount();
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
    // Fabric would otherwise flatten this view when its opacity changes, and move the list.
    <View collapsable={false} style={[styles.container, !isPositioned && styles.hidden]}>
      <GiftedChat<ThreadItem>
        messages={items}
        messagesContainerRef={listRef}
        renderMessage={({ currentMessage: { message }, previousMessage }) => (
          <MessageRow
            message={message}
            isGroupStart={startsMessageGroup(message, previousMessage?.message)}
            isHighlighted={message.id === highlightedId}
          />
        )}
        renderDay={({ createdAt }) => <DayDivider time={createdAt} />}
        isDayAnimationEnabled={false}
        renderTypingIndicator={() => null}
        // The composer and the keyboard handling are outside, so that they stay mounted when the list remounts.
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
            autoscrollToTopThreshold: anchor === null ? AUTOSCROLL_THRESHOLD : undefined,
          },
          onEndReached: loadOlderPage,
          onEndReachedThreshold: 2,
          onStartReached: isPositioned ? loadNewerPage : undefined,
          onStartReachedThreshold: 2,
          onScroll: ({ contentOffset }) =>
            setIsScrolledBack(contentOffset.y > AUTOSCROLL_THRESHOLD),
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
