import { radius, spacing } from '@covey/design-tokens';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { createStyles } from '../theme/createStyles';
import { TextInput } from './TextInput';

export interface SearchFieldProps {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): React.JSX.Element {
  const styles = useStyles();
  const { value, onChangeText } = inputProps;

  return (
    <Row gap="sm" style={styles.field}>
      <Icon icon={Search} size={18} tone="textSecondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear text" variant="plain" onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  input: { flex: 1, minHeight: 44 },
}));
