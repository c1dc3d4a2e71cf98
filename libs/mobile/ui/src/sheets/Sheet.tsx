import { duration } from '@covey/design-tokens';
import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackHandler } from '../device/useAndroidBackHandler';
import { DiscardPrompt } from './DiscardPrompt';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useSheetState } from './sheetContexts';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';

const TALL_SNAP_POINTS = ['88%'];
const ANIMATION_CONFIG = { duration: duration.standard };

export interface SheetProps extends SheetContentProps {
  /** Called when the user closes the sheet by the backdrop, a swipe or the back button. */
  onDismiss?: () => void;
  /** While true, dismissing the sheet first asks whether to discard the input. */
  hasUnsavedInput?: boolean;
}

/** A bottom sheet. Show the component that renders it with `useOpenSheet`. */
export function Sheet({
  onDismiss,
  hasUnsavedInput = false,
  footer,
  ...contentProps
}: SheetProps): React.JSX.Element {
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const insets = useSafeAreaInsets();
  const { isClosing, closeSheet } = useSheetState();
  const [isDiscardPromptShown, setIsDiscardPromptShown] = useState(false);
  const { isTall = false } = contentProps;

  const dismissSheet = (): void => {
    if (isClosing) return;
    onDismiss?.();
    closeSheet();
  };
  const requestDismissal = hasUnsavedInput ? () => setIsDiscardPromptShown(true) : dismissSheet;
  useAndroidBackHandler(requestDismissal);
  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  const discardPrompt = (
    <DiscardPrompt onDiscard={dismissSheet} onKeep={() => setIsDiscardPromptShown(false)} />
  );
  const content = (
    <SheetContent
      {...contentProps}
      footer={isDiscardPromptShown ? discardPrompt : footer}
      onEscape={requestDismissal}
    />
  );

  return (
    <>
      <SheetBackdrop animatedIndex={animatedIndex} onPress={requestDismissal} />
      <BottomSheet
        ref={sheetRef}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose={!hasUnsavedInput}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        // The defaults make the whole sheet one adjustable element and hide its controls.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={dismissSheet}
      >
        {isTall ? content : <BottomSheetView>{content}</BottomSheetView>}
      </BottomSheet>
    </>
  );
}
