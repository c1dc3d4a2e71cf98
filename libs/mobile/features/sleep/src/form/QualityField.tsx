import { createStyles, Field, radius, Row, size, spacing, Text, Touchable } from '@covey/mobile/ui';

/** The names of qualities 1 to 5. */
const SLEEP_QUALITY_NAMES = ['Rough', 'Poor', 'Okay', 'Good', 'Great'];

interface QualityFieldProps {
  value: number;
  onChange: (quality: number) => void;
}

export function QualityField({ value, onChange }: QualityFieldProps): React.JSX.Element {
  const styles = useStyles();

  return (
    <Field label="Quality">
      <Row role="radiogroup" aria-label="Quality" gap="xs">
        {SLEEP_QUALITY_NAMES.map((name, index) => {
          const quality = index + 1;
          const isSelected = quality === value;
          return (
            <Touchable
              key={quality}
              role="radio"
              aria-label={`${quality}, ${name}`}
              aria-checked={isSelected}
              onPress={() => onChange(quality)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Text variant="title" tone={isSelected ? 'onPrimary' : 'text'}>
                {quality}
              </Text>
              <Text
                variant="label"
                tone={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
