import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import type { PressHandler } from './Touchable';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export interface FeatureTileProps {
  title: string;
  icon: LucideIcon;
  color: string;
  caption: string;
  onPress: PressHandler;
  /** A preview of the feature's content: two lines of text or a small chart. */
  children: ReactNode;
}

/** A card in a wrapping row of two columns. With large text it takes the whole width. */
export function FeatureTile({
  title,
  icon,
  color,
  caption,
  onPress,
  children,
}: FeatureTileProps): React.JSX.Element {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '45%';

  return (
    <Card gap="sm" onPress={onPress} style={{ flexGrow: 1, flexBasis, minHeight: 152 }}>
      <Row gap="sm">
        <IconTile icon={icon} color={color} />
        <Text variant="title">{title}</Text>
      </Row>
      <Stack justify="flex-end" style={{ flexGrow: 1 }}>
        {children}
      </Stack>
      <Text variant="caption" tone="textSecondary">
        {caption}
      </Text>
    </Card>
  );
}
