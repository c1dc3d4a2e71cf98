import { ActivityIndicator } from 'react-native';
import type { ColorRole } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

export function Spinner({
  size = 20,
  tone = 'textSecondary',
}: {
  size?: number;
  tone?: ColorRole;
}): React.JSX.Element {
  return (
    <ActivityIndicator accessibilityLabel="Working" size={size} color={useTheme().colors[tone]} />
  );
}
