import { useAppNavigation, useFinishSetupFlow } from '@covey/mobile/core';
import {
  accentColors,
  Button,
  EmptyState,
  ModalHeader,
  Screen,
  useAndroidBackHandler,
} from '@covey/mobile/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';

export function RestoredStep(): React.JSX.Element {
  const finishFlow = useFinishSetupFlow();
  const navigation = useAppNavigation();

  // Going back would return to onboarding, although the device now has data.
  useAndroidBackHandler(finishFlow);
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <Screen header={<ModalHeader />} footer={<Button label="Done" onPress={finishFlow} />}>
      <EmptyState
        icon={CircleCheck}
        color={accentColors.emerald}
        title="Backup restored"
        message="Your backup file hasn’t changed, so you can keep it and use it again."
      />
    </Screen>
  );
}
