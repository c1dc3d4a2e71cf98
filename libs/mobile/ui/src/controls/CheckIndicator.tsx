import { radius } from '@covey/design-tokens';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { useColorTones } from '../theme/colorTones';
import { createStyles } from '../theme/createStyles';

export interface CheckIndicatorProps {
  isChecked: boolean;
  shape?: 'checkbox' | 'radio';
  color?: string;
}

/** The presentational part of a checkbox or radio button. Its parent has the role and the state. */
export function CheckIndicator({
  isChecked,
  shape = 'checkbox',
  color,
}: CheckIndicatorProps): React.JSX.Element {
  const styles = useStyles();
  const tones = useColorTones(color);
  const checkedStyle = [styles.checked, color !== undefined && { backgroundColor: tones.solid }];

  return (
    <View style={[styles.indicator, styles[shape], isChecked && checkedStyle]}>
      {isChecked && (
        <Icon
          icon={Check}
          size={17}
          strokeWidth={3}
          tone="onPrimary"
          color={color && tones.onSolid}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  indicator: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkbox: { borderRadius: radius.small },
  radio: { borderRadius: radius.full },
  checked: { borderWidth: 0, backgroundColor: colors.brand },
}));
