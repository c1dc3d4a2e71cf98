import { radius } from '@covey/design-tokens';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../primitives/Gradient';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Touchable, type PressHandler } from '../primitives/Touchable';
import { useOpenSheet } from '../sheets/sheetContexts';
import { useColorTones } from '../theme/colorTones';
import { accentColors, fixedColors } from '../theme/theme';
import { CustomColorSheet } from './CustomColorSheet';
import { Field } from './Field';

const SWATCH_COLORS = Object.values(accentColors);

interface SwatchProps {
  label: string;
  /** Undefined shows all colors. */
  color: string | undefined;
  isSelected: boolean;
  onPress: PressHandler;
}

function Swatch({ label, color, isSelected, onPress }: SwatchProps): React.JSX.Element {
  const tones = useColorTones(color);

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={onPress}
      style={[styles.ring, isSelected && { borderColor: tones.solid }]}
    >
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {color === undefined && <Gradient colors={SWATCH_COLORS} direction="diagonal" />}
        {color === undefined && (
          <Icon icon={Plus} size={18} strokeWidth={3} color={fixedColors.white} />
        )}
        {isSelected && <Icon icon={Check} size={18} strokeWidth={3} color={tones.onSolid} />}
      </View>
    </Touchable>
  );
}

export interface ColorFieldProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps): React.JSX.Element {
  const openSheet = useOpenSheet();
  const isCustom = !SWATCH_COLORS.includes(value);

  return (
    <Field label="Color">
      <Row role="radiogroup" aria-label="Color">
        {Object.entries(accentColors).map(([name, color]) => (
          <Swatch
            key={name}
            label={name}
            color={color}
            isSelected={color === value}
            onPress={() => onChange(color)}
          />
        ))}
        <Swatch
          label="Custom color"
          color={isCustom ? value : undefined}
          isSelected={isCustom}
          onPress={() => openSheet(<CustomColorSheet initialColor={value} onSelect={onChange} />)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  ring: {
    flex: 1,
    maxWidth: 48,
    aspectRatio: 1,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.full,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
  },
});
