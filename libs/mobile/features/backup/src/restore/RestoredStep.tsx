import {
  accentColors,
  Button,
  EmptyState,
  ModalHeader,
  Screen,
  useFinalSetupStep,
} from '@covey/mobile/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';

export function RestoredStep(): React.JSX.Element {
  const finishFlow = useFinalSetupStep('Backup restored');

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
