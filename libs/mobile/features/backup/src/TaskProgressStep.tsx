import { ModalHeader, ProgressState, Screen } from '@covey/mobile/ui';
import { usePreventRemove } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';

export interface TaskProgressStepProps {
  icon: LucideIcon;
  title: string;
  fraction: number;
  onCancel: () => void;
}

export function TaskProgressStep({
  onCancel,
  ...stateProps
}: TaskProgressStepProps): React.JSX.Element {
  usePreventRemove(true, onCancel);

  return (
    <Screen header={<ModalHeader />}>
      <ProgressState
        {...stateProps}
        message="Keep Covey open until this finishes."
        secondaryAction={{ label: 'Stop', onPress: onCancel }}
      />
    </Screen>
  );
}
