import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

interface QuerySource<Result> {
  getResult: () => Result;
  subscribeToChanges: (listener: () => void) => () => void;
}

/** Follows `source`. A screen that is not in front skips changes and catches up when it returns. */
export function useQueryResult<Result>({
  getResult,
  subscribeToChanges,
}: QuerySource<Result>): Result {
  const navigation = use(NavigationContext);

  const subscribeWhileFocused = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      const unsubscribeFromChanges = subscribeToChanges(() => {
        if (navigation?.isFocused() ?? true) listener();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromChanges();
      };
    },
    [navigation, subscribeToChanges],
  );
  return useSyncExternalStore(subscribeWhileFocused, getResult);
}
