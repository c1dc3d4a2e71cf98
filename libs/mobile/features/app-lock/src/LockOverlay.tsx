import { createStyles, Logo, spacing } from '@covey/mobile/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

interface LockOverlayProps {
  /** Shown under the logo. */
  children?: ReactNode;
  footer?: ReactNode;
}

/** An opaque layer over the whole app. */
export function LockOverlay({ children, footer }: LockOverlayProps): React.JSX.Element {
  const styles = useStyles();

  return (
    <SafeAreaView testID="privacy-cover" style={styles.cover}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Logo size={96} />
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
