import { usePreventRemove } from '@react-navigation/native';
import { ProgressState, type EmptyStateProps } from '../feedback/EmptyState';
import type { LongTask } from '../feedback/useLongTask';
import { ModalHeader } from './ModalHeader';
import { Screen } from './Screen';

/** Shows a running task. Going back cancels the task and stays on the route. */
export function LongTaskScreen({
  task,
  ...stateProps
}: Pick<EmptyStateProps, 'icon' | 'title' | 'message'> & { task: LongTask }): React.JSX.Element {
  usePreventRemove(true, task.cancelTask);

  return (
    <Screen header={<ModalHeader />}>
      <ProgressState
        {...stateProps}
        fraction={task.fraction}
        secondaryAction={{ label: 'Stop', onPress: task.cancelTask }}
      />
    </Screen>
  );
}
