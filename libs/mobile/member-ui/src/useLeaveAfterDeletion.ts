import { useAppNavigation } from '@covey/mobile/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Leaves a detail screen that regains focus after its record was deleted, so that its editor closes
 * onto the list. A screen that is in front during the deletion stays, to say what happened.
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
