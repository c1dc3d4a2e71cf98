import { useAppNavigation, useFinishSetupFlow } from '@covey/mobile/core';
import { useEffect } from 'react';
import { useAnnouncement } from './useAnnouncement';
import { useAndroidBackHandler } from './useAndroidBackHandler';

/**
 * Announces `title` and returns the function that finishes the flow. Going back finishes it too,
 * because it would otherwise return to onboarding on a device that now has data.
 */
export function useFinalSetupStep(title: string): () => void {
  const navigation = useAppNavigation();
  const finishFlow = useFinishSetupFlow();

  useAnnouncement(title);
  useAndroidBackHandler(finishFlow);
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return finishFlow;
}
