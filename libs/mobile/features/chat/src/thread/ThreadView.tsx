import type { Channel } from '@covey/domain';
import type { RouteParams } from '@covey/mobile/core';
import {
  createStyles,
  Screen,
  ScreenSnackbar,
  spacing,
  Stack,
  useShowSnackbar,
} from '@covey/mobile/ui';
import { useEffect, useMemo, useRef } from 'react';
import type { TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Composer } from '../composer/Composer';
import { useMessageDraft } from '../composer/useMessageDraft';
import { VoicePlaybackProvider } from '../voice/VoicePlaybackProvider';
import { AnchoredMessageList } from './AnchoredMessageList';
import type { MessageListHandle } from './MessageList';
import { ThreadContext, type Thread } from './ThreadContext';
import { ThreadHeader } from './ThreadHeader';

interface ThreadViewProps {
  channel: Channel;
  routeParams: RouteParams['ChatThread'];
}

export function ThreadView({ channel, routeParams }: ThreadViewProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listRef = useRef<MessageListHandle>(null);
  const inputRef = useRef<TextInput>(null);

  // A snackbar would cover the newest message, so opening the thread and sending both dismiss it.
  const showSnackbar = useShowSnackbar();
  useEffect(() => showSnackbar(null), [showSnackbar]);
  const editor = useMessageDraft(channel, () => {
    showSnackbar(null);
    listRef.current?.showLatest();
  });
  const { speakerId, updateDraft } = editor;

  const thread = useMemo<Thread>(
    () => ({
      channel,
      speakerId,
      showMessage: (targetId) => listRef.current?.showMessage(targetId),
      startReply: (replyToId) => {
        updateDraft({ replyToId });
        inputRef.current?.focus();
      },
    }),
    [channel, speakerId, updateDraft],
  );

  // The open keyboard covers the padding that keeps the composer clear of the home indicator.
  const keyboardOffset = Math.min(0, spacing.sm - insets.bottom);

  return (
    <ThreadContext value={thread}>
      <VoicePlaybackProvider>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={keyboardOffset}
          style={styles.container}
        >
          <Screen hasCustomBottom header={<ThreadHeader channel={channel} />}>
            <Stack isFlexible>
              <AnchoredMessageList ref={listRef} routeParams={routeParams} />
              <ScreenSnackbar />
            </Stack>
            <Composer editor={editor} inputRef={inputRef} />
          </Screen>
        </KeyboardAvoidingView>
      </VoicePlaybackProvider>
    </ThreadContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.surface },
}));
