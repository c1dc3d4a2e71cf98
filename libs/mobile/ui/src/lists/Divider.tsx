import { size } from '@covey/design-tokens';
import { Divider as PaperDivider } from 'react-native-paper';
import { useTheme } from '../theme/ThemeProvider';

/** The distance from a row's edge to its text, by what leads the row. */
const INSETS = { none: 0, text: 16, checkbox: 54, icon: 60, avatar: 68 };

export type DividerInset = keyof typeof INSETS;

export function Divider({ inset = 'none' }: { inset?: DividerInset }): React.JSX.Element {
  const backgroundColor = useTheme().colors.border;
  return (
    <PaperDivider style={{ height: size.hairline, marginLeft: INSETS[inset], backgroundColor }} />
  );
}
