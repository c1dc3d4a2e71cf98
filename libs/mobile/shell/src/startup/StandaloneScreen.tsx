import { createStyles, SheetProvider } from '@covey/mobile/ui';
import type { PropsWithChildren } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

/** A screen that needs neither the database nor a navigator. */
export function StandaloneScreen({ children }: PropsWithChildren): React.JSX.Element {
  const styles = useStyles();

  return (
    <SheetProvider>
      <SafeAreaView style={styles.screen}>{children}</SafeAreaView>
    </SheetProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
