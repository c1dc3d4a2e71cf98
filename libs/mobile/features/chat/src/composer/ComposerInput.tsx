import { createStyles, spacing, Text, TextInput, type TextInputProps } from '@covey/mobile/ui';
import { View } from 'react-native';

const MAX_LINE_COUNT = 6;
/** The height of `MAX_LINE_COUNT` lines at the default text size. Larger text shows fewer lines. */
const MAX_TEXT_HEIGHT = 144;
/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200b';

type ComposerInputProps = Pick<TextInputProps, 'ref' | 'onChangeText'> & { value: string };

/** An invisible copy of the text sets the height, so it also follows a restored or cleared draft. */
export function ComposerInput({ value, ...inputProps }: ComposerInputProps): React.JSX.Element {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <Text
        aria-hidden
        numberOfLines={MAX_LINE_COUNT}
        textBreakStrategy="simple"
        style={styles.sizer}
      >
        {value + ZERO_WIDTH_SPACE}
      </Text>
      <TextInput
        {...inputProps}
        multiline
        value={value}
        aria-label="Message"
        placeholder="Message"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: 22, backgroundColor: colors.surfaceVariant },
  sizer: {
    maxHeight: MAX_TEXT_HEIGHT,
    marginHorizontal: spacing.lg,
    marginVertical: 10,
    opacity: 0,
  },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 10,
  },
}));
