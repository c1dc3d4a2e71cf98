import { radius, size } from '@covey/design-tokens';
import { StyleSheet } from 'react-native';
import { Touchable } from '../primitives/Touchable';
import { CheckIndicator } from './CheckIndicator';

export interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
  color?: string;
}

export function Checkbox({ label, isChecked, onChange, color }: CheckboxProps): React.JSX.Element {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckIndicator isChecked={isChecked} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
