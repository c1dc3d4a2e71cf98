import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

const POSITION_RETRY_INTERVAL_MS = 50;

interface ListScroll<Item> {
  listRef: RefObject<FlatList<Item>>;
  /** False until the row at `initialIndex` is centered. */
  isPositioned: boolean;
  /** Centers a row. Returns false if the list has not measured that row. */
  scrollToIndex: (index: number, isAnimated: boolean) => boolean;
  onScrollToIndexFailed: () => void;
}

/** Scrolls a list whose row heights are unknown. An `initialIndex` of -1 leaves it at its start. */
export function useListScroll<Item>(initialIndex: number): ListScroll<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const failureCountRef = useRef(0);
  const [isPositioned, setIsPositioned] = useState(initialIndex === -1);

  const scrollToIndex = useCallback((index: number, isAnimated: boolean): boolean => {
    if (index === -1 || listRef.current === null) return false;
    // The list reports a failure synchronously, through `onScrollToIndexFailed`.
    const previousFailureCount = failureCountRef.current;
    listRef.current.scrollToIndex({ index, animated: isAnimated, viewPosition: 0.5 });
    return failureCountRef.current === previousFailureCount;
  }, []);

  useEffect(() => {
    if (isPositioned) return;
    const timer = setInterval(() => {
      setIsPositioned(initialIndex === -1 || scrollToIndex(initialIndex, false));
    }, POSITION_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPositioned, initialIndex, scrollToIndex]);

  return {
    // The type of GiftedChat's `messagesContainerRef` omits null.
    listRef: listRef as RefObject<FlatList<Item>>,
    isPositioned,
    scrollToIndex,
    onScrollToIndexFailed: () => {
      failureCountRef.current += 1;
    },
  };
}
