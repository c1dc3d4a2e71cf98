import { duration, radius, shadow, spacing } from '@covey/design-tokens';
import { use } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { TextButton } from '../controls/TextButton';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { SnackbarContentContext, useShowSnackbar } from './SnackbarProvider';

/** Draws the current snackbar at the bottom of its parent. */
export function SnackbarOutlet(): React.JSX.Element | null {
  const styles = useStyles();
  const content = use(SnackbarContentContext);
  const showSnackbar = useShowSnackbar();
  if (content === null) return null;

  const { message, action } = content;
  const runAction = (): void => {
    showSnackbar(null);
    action?.onPress();
  };

  return (
    <Animated.View role="status" entering={FadeIn.duration(duration.fast)} style={styles.snackbar}>
      <Text variant="bodySmall" tone="onPrimary" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          variant="bodySmall"
          tone="brandOnPrimary"
          onPress={runAction}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
    boxShadow: shadow.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
}));
