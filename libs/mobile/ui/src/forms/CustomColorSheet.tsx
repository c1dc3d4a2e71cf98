import { radius, spacing } from '@covey/design-tokens';
import { colord } from 'colord';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1, type ColorPickerRef } from 'reanimated-color-picker';
import { Button } from '../controls/Button';
import { ColorDot } from '../primitives/ColorDot';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet } from '../sheets/sheetContexts';
import { TextField } from './TextField';

interface CustomColorSheetProps {
  initialColor: string;
  onSelect: (color: string) => void;
}

function parseHexInput(hexInput: string): string | null {
  const color = colord(`#${hexInput.trim().replace(/^#/, '')}`);
  return color.isValid() ? color.alpha(1).toHex() : null;
}

export function CustomColorSheet({
  initialColor,
  onSelect,
}: CustomColorSheetProps): React.JSX.Element {
  const closeSheet = useCloseSheet();
  const pickerRef = useRef<ColorPickerRef>(null);
  const [hexInput, setHexInput] = useState(initialColor);
  const color = parseHexInput(hexInput);

  const changeHexInput = (text: string): void => {
    setHexInput(text);
    const typedColor = parseHexInput(text);
    if (typedColor !== null) pickerRef.current?.setColor(typedColor);
  };
  const selectColor = (): void => {
    if (color !== null) onSelect(color);
    closeSheet();
  };

  return (
    <Sheet
      title="Custom color"
      footer={<Button label="Use this color" isDisabled={color === null} onPress={selectColor} />}
    >
      {/* The hex field is the equivalent for screen readers. */}
      <View aria-hidden>
        <ColorPicker
          ref={pickerRef}
          value={initialColor}
          boundedThumb
          thumbSize={28}
          sliderThickness={28}
          onChangeJS={({ hex }) => setHexInput(hex)}
          style={styles.picker}
        >
          <Panel1 style={styles.panel} />
          <HueSlider style={styles.slider} />
        </ColorPicker>
      </View>
      <TextField
        label="Hex code"
        value={hexInput}
        error={color === null ? 'Enter a code like #8b5cf6.' : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={color !== null && <ColorDot color={color} size={24} />}
        onChangeText={changeHexInput}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.lg },
  panel: { height: 160, borderRadius: radius.card },
  slider: { borderRadius: radius.full },
});
