import type { PollInput } from '@covey/domain';
import { ListCard, SwitchRow } from '@covey/mobile/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useController, type Control } from 'react-hook-form';

export function VotingRuleFields({ control }: { control: Control<PollInput> }): React.JSX.Element {
  const { field: multiField } = useController({ control, name: 'multi' });
  const { field: anonymousField } = useController({ control, name: 'anonymous' });

  return (
    <ListCard>
      <SwitchRow
        title="Multiple choice"
        subtitle="Everyone can pick several options"
        icon={ListChecks}
        isChecked={multiField.value}
        onChange={multiField.onChange}
      />
      <SwitchRow
        title="Anonymous"
        subtitle="Results show counts, never names"
        icon={EyeOff}
        isChecked={anonymousField.value}
        onChange={anonymousField.onChange}
      />
    </ListCard>
  );
}
