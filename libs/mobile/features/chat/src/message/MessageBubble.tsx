import type { Message } from '@covey/domain';
import { useLiveQuery } from '@covey/mobile/core';
import { radius, spacing, Text, Touchable, useColorTones } from '@covey/mobile/ui';
import { getMessageQuote } from '@covey/storage';
import { StyleSheet, View } from 'react-native';
import { useThread } from '../thread/ThreadContext';
import { MessageAttachment } from './MessageAttachment';
import { QuotedMessage } from './QuotedMessage';

const ATTACHMENT_WIDTH = 240;

interface MessageBubbleProps {
  message: Message;
  color: string;
  onOpenActions: () => void;
}

function OriginalMessageLink({ messageId }: { messageId: string }): React.JSX.Element {
  const { channel, showMessage } = useThread();
  const quote = useLiveQuery(getMessageQuote, channel.id, messageId);

  return (
    <Touchable
      role="button"
      accessibilityHint="Shows the message that this replies to"
      isDisabled={quote === null}
      onPress={() => showMessage(messageId)}
      testID="message-quote"
      style={styles.quote}
    >
      <QuotedMessage quote={quote} />
    </Touchable>
  );
}

export function MessageBubble({
  message: { id, text, replyToId, attachment },
  color,
  onOpenActions,
}: MessageBubbleProps): React.JSX.Element {
  const backgroundColor = useColorTones(color).tint;
  const followsQuote = replyToId !== null && attachment === null;

  return (
    <View style={[styles.bubble, { backgroundColor }, attachment && styles.attachmentBubble]}>
      {replyToId !== null && <OriginalMessageLink messageId={replyToId} />}
      {attachment && (
        <MessageAttachment messageId={id} attachment={attachment} onOpenActions={onOpenActions} />
      )}
      {text !== null && (
        <Touchable
          role="button"
          accessibilityHint="Opens reply, reactions and more"
          onPress={onOpenActions}
          onLongPress={onOpenActions}
          style={[styles.text, followsQuote && styles.textAfterQuote]}
        >
          <Text>{text}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { flexShrink: 1, overflow: 'hidden', borderRadius: radius.card },
  attachmentBubble: { width: ATTACHMENT_WIDTH },
  quote: { paddingHorizontal: spacing.md, paddingTop: 10, paddingBottom: 6 },
  text: { minWidth: 44, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  textAfterQuote: { paddingTop: 0 },
});
