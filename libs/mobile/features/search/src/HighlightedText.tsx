import { buildSearchExcerpt, splitSearchMatches } from '@covey/domain';
import {
  accentColors,
  font,
  Text,
  useColorTones,
  useTheme,
  type TextProps,
} from '@covey/mobile/ui';
import { Text as NativeText } from 'react-native';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  line: string;
  terms: string[];
}

/** Shows the part of `line` around its first match, with every match marked. */
export function HighlightedText({
  line,
  terms,
  ...textProps
}: HighlightedTextProps): React.JSX.Element {
  const { colors } = useTheme();
  const { strongTint } = useColorTones(accentColors.amber);
  const matchStyle = { fontFamily: font.semibold, color: colors.text, backgroundColor: strongTint };

  return (
    <Text numberOfLines={3} {...textProps}>
      {splitSearchMatches(buildSearchExcerpt(line, terms), terms).map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} testID="search-match" style={matchStyle}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
