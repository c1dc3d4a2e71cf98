import { CheckIndicator } from '../controls/CheckIndicator';
import { SwitchIndicator } from '../controls/SwitchIndicator';
import { ListRow, type ListRowProps } from './ListRow';

export interface SelectionRowProps extends Omit<ListRowProps, 'onPress' | 'role' | 'trailing'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

export function SwitchRow({ onChange, ...rowProps }: SelectionRowProps): React.JSX.Element {
  const { isChecked } = rowProps;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      trailing={<SwitchIndicator isOn={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}

export function CheckRow({
  onChange,
  shape = 'checkbox',
  ...rowProps
}: SelectionRowProps & { shape?: 'checkbox' | 'radio' }): React.JSX.Element {
  const { isChecked } = rowProps;
  return (
    <ListRow
      {...rowProps}
      role={shape}
      trailing={<CheckIndicator isChecked={isChecked} shape={shape} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}
