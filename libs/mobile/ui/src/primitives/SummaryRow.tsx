import { IconTile, type IconTileProps } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface SummaryRowProps extends Pick<IconTileProps, 'icon' | 'color'> {
  title: string;
  detail: string;
}

export function SummaryRow({ title, detail, ...tileProps }: SummaryRowProps): React.JSX.Element {
  return (
    <Row gap="md">
      <IconTile {...tileProps} size={48} />
      <Stack isFlexible>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="bodySmall" tone="textSecondary">
          {detail}
        </Text>
      </Stack>
    </Row>
  );
}
