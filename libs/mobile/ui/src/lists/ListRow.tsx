import { size, spacing } from '@covey/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Row, Stack } from '../primitives/Stack';
import { Text, type TextProps } from '../primitives/Text';
import { Touchable, type PressHandler } from '../primitives/Touchable';
import { accentColors } from '../theme/theme';

type RowVariant = 'default' | 'strong' | 'action' | 'destructive';

const VARIANTS: Record<RowVariant, Pick<TextProps, 'weight' | 'tone'> & { tileColor?: string }> = {
  default: {},
  strong: { weight: 'semibold' },
  action: { weight: 'semibold', tone: 'brand', tileColor: accentColors.violet },
  destructive: { tone: 'error', tileColor: accentColors.rose },
};

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Secondary text at the end of the row. */
  value?: string;
  variant?: RowVariant;
  /** Truncates the title and the subtitle. Without it they wrap. */
  numberOfLines?: number;
  icon?: LucideIcon;
  iconColor?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls of their own, rendered outside the pressable area. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Content under the subtitle. */
  children?: ReactNode;
  hasChevron?: boolean;
  onPress?: PressHandler;
  onLongPress?: PressHandler;
  isDisabled?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  testID?: string;
}

function RowContent({
  title,
  subtitle,
  value,
  variant = 'default',
  numberOfLines,
  icon,
  iconColor,
  leading,
  trailing,
  children,
  hasChevron,
  isDisabled,
}: ListRowProps): React.JSX.Element {
  const { tileColor, ...titleProps } = VARIANTS[variant];

  return (
    <>
      {icon && <IconTile icon={icon} color={iconColor ?? tileColor} />}
      {leading}
      <Stack isFlexible>
        <Text numberOfLines={numberOfLines} style={isDisabled && styles.disabled} {...titleProps}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {value !== undefined && (
        <Text
          variant="bodySmall"
          tone="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} tone="textSecondary" />}
    </>
  );
}

export function ListRow(props: ListRowProps): React.JSX.Element {
  const { leadingControl, trailingControl, onPress, isDisabled = false, role = 'button' } = props;
  const contentStyle = [styles.content, leadingControl !== undefined && styles.afterControl];

  return (
    <Row testID={props.testID}>
      {leadingControl !== undefined && <View style={styles.leadingControl}>{leadingControl}</View>}
      {onPress === undefined ? (
        <View style={contentStyle}>
          <RowContent {...props} />
        </View>
      ) : (
        <Touchable
          role={role}
          aria-checked={props.isChecked}
          isDisabled={isDisabled}
          onPress={onPress}
          onLongPress={props.onLongPress}
          style={contentStyle}
        >
          <RowContent {...props} />
        </Touchable>
      )}
      {trailingControl !== undefined && (
        <View style={styles.trailingControl}>{trailingControl}</View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  afterControl: { paddingLeft: 2 },
  disabled: { opacity: 0.5 },
  value: { maxWidth: '40%' },
  leadingControl: { paddingLeft: spacing.xs },
  trailingControl: { paddingRight: spacing.lg },
});
