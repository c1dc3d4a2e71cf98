import { spacing } from '@covey/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Stack } from '../primitives/Stack';

/** The gap between a focused field and the keyboard, for its error text and a footer button. */
const KEYBOARD_CLEARANCE = 120;

export interface ScrollContentProps {
  gap?: keyof typeof spacing;
  children: ReactNode;
}

export function ScrollContent({ gap = 'md', children }: ScrollContentProps): React.JSX.Element {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <Stack gap={gap} style={styles.content}>
        {children}
      </Stack>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
