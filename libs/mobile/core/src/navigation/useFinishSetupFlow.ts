import { useRecordStore } from '../session/AppSessionContext';
import { useDeviceSetting } from '../settings/useDeviceSetting';
import { useAppNavigation } from './useAppNavigation';

/** Returns the last step of a flow that onboarding can start: it leads to Home, or else back. */
export function useFinishSetupFlow(): () => void {
  const navigation = useAppNavigation();
  const { getNow } = useRecordStore();
  const [onboardedAt, setOnboardedAt] = useDeviceSetting('onboardedAt');

  return () => {
    if (onboardedAt !== null) {
      if (navigation.isFocused()) navigation.goBack();
      return;
    }
    setOnboardedAt(getNow().toISOString());
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
