import { spacing } from '@covey/design-tokens';
import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnackbarOutlet } from '../feedback/SnackbarOutlet';
import { IsCoveredContext } from '../sheets/sheetContexts';
import { createStyles } from '../theme/createStyles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Stays under the header, inside the gutters: a search field, filters or tabs. */
  toolbar?: ReactNode;
  /** The main buttons. They stay above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, the status bar included. */
  background?: ReactNode;
  /** For content that handles the bottom inset and renders `ScreenSnackbar` itself. */
  hasCustomBottom?: boolean;
  /** A `ScrollContent`, a `VirtualList` or an `EmptyState`. */
  children: ReactNode;
}

/** The snackbar, on whichever screen is in front. */
export function ScreenSnackbar(): React.JSX.Element | null {
  const isCovered = use(IsCoveredContext);
  return useIsFocused() && !isCovered ? <SnackbarOutlet /> : null;
}

export function Screen({
  header,
  toolbar,
  footer,
  background,
  hasCustomBottom = false,
  children,
  ...headerProps
}: ScreenProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(TabBarLayoutContext)?.height;
  const keyboardOffset = { opened: tabBarHeight ?? insets.bottom };
  const safeAreaStyle = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: tabBarHeight !== undefined || hasCustomBottom ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {background}
      {header ?? <ScreenHeader {...headerProps} />}
      {Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={styles.content}>
        {children}
        {!hasCustomBottom && (
          <KeyboardStickyView
            offset={keyboardOffset}
            pointerEvents="box-none"
            style={styles.overlay}
          >
            <ScreenSnackbar />
          </KeyboardStickyView>
        )}
      </View>
      {Boolean(footer) && (
        <KeyboardStickyView offset={keyboardOffset} style={styles.footer}>
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { gap: 6, paddingHorizontal: spacing.gutter, paddingBottom: 6 },
  content: { flex: 1 },
  overlay: { position: 'absolute', inset: 0 },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}));
