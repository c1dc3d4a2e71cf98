import { useAppNavigation } from '@covey/mobile/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Pops a detail screen that regains focus after its record was deleted, so that its editor returns
 * to the list. A screen that is focused during the deletion stays mounted to report it.
 */
export function useLeaveAfterDeletion(isDeleted: boolean): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const wasFocusedRef = useRef(isFocused);

  useEffect(() => {
    if (isDeleted && isFocused && !wasFocusedRef.current) navigation.goBack();
    wasFocusedRef.current = isFocused;
  }, [isDeleted, isFocused, navigation]);
}
