import { spacing } from '@covey/design-tokens';
import { useWakeLock } from '@covey/mobile/core';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ProgressBar } from '../charts/ProgressBar';
import { Button, type ButtonProps } from '../controls/Button';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Illustration, type IllustrationProps } from './Illustration';
import { Spinner } from './Spinner';

export interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Keeps the content above an open keyboard. */
  isTopAligned?: boolean;
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, or reports the outcome of a flow. */
export function EmptyState({
  title,
  message,
  action,
  secondaryAction,
  isTopAligned = false,
  children,
  ...illustrationProps
}: EmptyStateProps): React.JSX.Element {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isTopAligned && styles.topAligned]}
    >
      <Illustration {...illustrationProps} />
      <Stack gap="xs" aria-live="polite" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" tone="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {children}
      <Stack align="center">
        {action && (
          <Stack style={styles.action}>
            <Button {...action} />
          </Stack>
        )}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </Stack>
    </ScrollView>
  );
}

export function NoResultsState({ onClear }: { onClear: () => void }): React.JSX.Element {
  return (
    <EmptyState
      isTopAligned
      icon={SearchX}
      title="No matches"
      message="Try another spelling or fewer words."
      action={{ label: 'Clear search', variant: 'tonal', onPress: onClear }}
    />
  );
}

/** Fills a screen during long work. `fraction` is from 0 to 1, or null while it is unknown. */
export function ProgressState({
  fraction,
  ...stateProps
}: EmptyStateProps & { fraction: number | null }): React.JSX.Element {
  useWakeLock();

  return (
    <EmptyState {...stateProps}>
      <Stack justify="center" style={styles.progress}>
        {fraction === null ? (
          <Spinner />
        ) : (
          <ProgressBar fraction={fraction} label={stateProps.title} />
        )}
      </Stack>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: 2 * spacing.xxl,
  },
  topAligned: { justifyContent: 'flex-start' },
  text: { width: '100%', maxWidth: 310 },
  action: { minWidth: 152 },
  progress: { width: 240, height: 20 },
});
