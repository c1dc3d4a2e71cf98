import { duration } from '@covey/design-tokens';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TransitionTapGuard } from '../controls/TransitionTapGuard';
import {
  IsCoveredContext,
  OpenSheetContext,
  SheetStateContext,
  type SheetOpener,
  type SheetState,
} from './sheetContexts';

interface SheetEntry {
  key: number;
  element: ReactElement;
  removeEntry: () => void;
}

function Layer({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): React.JSX.Element {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
    </View>
  );
}

function SheetHost({ entry: { element, removeEntry } }: { entry: SheetEntry }): React.JSX.Element {
  const isClosingRef = useRef(false);
  const [isClosing, setIsClosing] = useState(false);

  const closeSheet = useCallback<SheetState['closeSheet']>(
    (afterClose) => {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      setIsClosing(true);
      Keyboard.dismiss();
      setTimeout(() => {
        removeEntry();
        afterClose?.();
      }, duration.standard);
    },
    [removeEntry],
  );
  const sheetState = useMemo(() => ({ isClosing, closeSheet }), [isClosing, closeSheet]);

  return (
    <SheetStateContext value={sheetState}>
      {element}
      <TransitionTapGuard key={isClosing ? 'closing' : 'opening'} />
    </SheetStateContext>
  );
}

/** Stacks sheets above `children`, inside the React tree, so that the lock screen covers them. */
export function SheetProvider({ children }: PropsWithChildren): React.JSX.Element {
  const nextKeyRef = useRef(0);
  const [entries, setEntries] = useState<SheetEntry[]>([]);

  const openSheet = useCallback<SheetOpener>((element) => {
    const key = nextKeyRef.current++;
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const removeEntry = (): void => {
        setEntries((openEntries) => openEntries.filter((entry) => entry.key !== key));
        resolve();
      };
      setEntries((openEntries) => [...openEntries, { key, element, removeEntry }]);
    });
  }, []);

  return (
    <OpenSheetContext value={openSheet}>
      <Layer isCovered={entries.length > 0}>{children}</Layer>
      {entries.map((entry, index) => (
        <Layer key={entry.key} isCovered={index < entries.length - 1}>
          <SheetHost entry={entry} />
        </Layer>
      ))}
    </OpenSheetContext>
  );
}
