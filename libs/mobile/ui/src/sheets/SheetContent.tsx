import { spacing } from '@covey/design-tokens';
import { use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../device/useAnnouncement';
import { Notice } from '../feedback/Notice';
import { SnackbarContentContext } from '../feedback/SnackbarProvider';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useSheetState } from './sheetContexts';

/** The space above a sheet at its greatest height, handle included. */
const MIN_TOP_GAP = 48;

export interface SheetContentProps {
  title: string;
  message?: string;
  /** A tall sheet has a fixed height, and its children bring their own list and gutters. */
  isTall?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A snackbar would be hidden behind the sheet, so a message that arrives now shows in the sheet. */
function SheetMessage(): React.JSX.Element | null {
  const content = use(SnackbarContentContext);
  const [contentAtOpen] = useState(content);
  const { isClosing } = useSheetState();
  if (content === null || content === contentAtOpen || isClosing) return null;
  return <Notice kind={content.isError ? 'error' : 'info'} message={content.message} />;
}

export function SheetContent({
  title,
  message,
  isTall = false,
  footer,
  children,
  onEscape,
}: SheetContentProps & { onEscape: () => void }): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const maxHeight = frame.height - insets.top - keyboardHeight - MIN_TOP_GAP;
  const paddingBottom = Math.max(keyboardHeight > 0 ? 0 : insets.bottom, spacing.lg);
  useAnnouncement(title);

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onEscape}
      // The parent has no height until it is measured, and an unbounded list would mount every row.
      style={[isTall && styles.tall, { maxHeight, paddingBottom }]}
    >
      <Stack gap="sm" style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        <SheetMessage />
      </Stack>
      {isTall ? (
        <Stack isFlexible>{children}</Stack>
      ) : (
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {message !== undefined && (
            <Text variant="bodySmall" tone="textSecondary">
              {message}
            </Text>
          )}
          {children}
        </ScrollView>
      )}
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  tall: { flex: 1 },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  body: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
