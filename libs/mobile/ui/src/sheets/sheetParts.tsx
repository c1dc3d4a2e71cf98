import { radius, size, spacing } from '@covey/design-tokens';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../theme/createStyles';

export function SheetBackdrop({
  animatedIndex,
  onPress,
}: Pick<BottomSheetBackdropProps, 'animatedIndex'> & { onPress: () => void }): React.JSX.Element {
  const styles = useStyles();
  // The index runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }), [animatedIndex]);

  return (
    <Animated.View style={[styles.backdrop, fadeStyle]}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): React.JSX.Element {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): React.JSX.Element {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    marginHorizontal: -size.hairline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.md },
  handleIndicator: {
    width: 36,
    height: 5,
    borderRadius: radius.full,
    opacity: 0.5,
    backgroundColor: colors.outline,
  },
}));
