import { radius, spacing } from '@covey/design-tokens';
import type { MarkedToken, Token, Tokens } from 'marked';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../lists/Divider';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { getListItemMarker } from './getListItemMarker';
import { MarkdownInline } from './MarkdownInline';
import { narrowTokens, parseMarkdown } from './parseMarkdown';

type BodyVariant = 'body' | 'bodySmall';

interface BlockProps<BlockToken> {
  token: BlockToken;
  variant: BodyVariant;
}

function ListBlock({ token, variant }: BlockProps<Tokens.List>): React.JSX.Element {
  return (
    <Stack gap="xs">
      {token.items.map((item, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Text variant={variant} tone="textSecondary">
            {getListItemMarker(item) ?? '•'}
          </Text>
          <Stack isFlexible>
            <Blocks tokens={item.tokens} variant={variant} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

function TableBlock({ token, variant }: BlockProps<Tokens.Table>): ReactNode {
  return [token.header, ...token.rows].map((cells, rowIndex) => (
    <Row key={rowIndex} gap="sm" align="flex-start">
      {cells.map(({ header, tokens }, columnIndex) => (
        <Stack key={columnIndex} isFlexible>
          <Text variant={variant} weight={header ? 'semibold' : 'regular'}>
            <MarkdownInline tokens={tokens} />
          </Text>
        </Stack>
      ))}
    </Row>
  ));
}

function Block({ token, variant }: BlockProps<MarkedToken>): ReactNode {
  const styles = useStyles();

  switch (token.type) {
    case 'heading':
      return (
        <Text
          role="heading"
          {...(token.depth <= 2 ? { variant: 'title' } : { weight: 'semibold' })}
        >
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'list':
      return <ListBlock token={token} variant={variant} />;
    case 'table':
      return <TableBlock token={token} variant={variant} />;
    case 'blockquote':
      return (
        <View style={styles.quote}>
          <Blocks tokens={token.tokens} variant={variant} />
        </View>
      );
    case 'code':
      return (
        <Text selectable variant="bodySmall" style={styles.code}>
          {token.text}
        </Text>
      );
    case 'hr':
      return <Divider />;
    case 'space':
    case 'checkbox':
      return null;
    default:
      return (
        <Text selectable variant={variant}>
          <MarkdownInline tokens={[token]} />
        </Text>
      );
  }
}

function Blocks({ tokens, variant }: { tokens: Token[]; variant: BodyVariant }): React.JSX.Element {
  return (
    <Stack gap="sm">
      {narrowTokens(tokens).map((token, index) => (
        <Block key={index} token={token} variant={variant} />
      ))}
    </Stack>
  );
}

/** Renders Markdown as native text. HTML stays text, and no image is loaded. */
export function Markdown({
  source,
  variant = 'body',
}: {
  source: string;
  variant?: BodyVariant;
}): React.JSX.Element {
  const tokens = useMemo(() => parseMarkdown(source), [source]);
  return <Blocks tokens={tokens} variant={variant} />;
}

const useStyles = createStyles(({ colors }) => ({
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderColor: colors.outline },
  code: { padding: spacing.md, borderRadius: radius.small, backgroundColor: colors.surfaceVariant },
}));
