import { font } from '@covey/design-tokens';
import type { MarkedToken, Token } from 'marked';
import type { PropsWithChildren, ReactNode } from 'react';
import { Linking, Text as NativeText } from 'react-native';
import { useAction } from '../feedback/useAction';
import { useConfirmation } from '../sheets/useConfirmation';
import { createStyles } from '../theme/createStyles';
import { narrowTokens } from './parseMarkdown';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

function MarkdownLink({ url, children }: PropsWithChildren<{ url: string }>): ReactNode {
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  const [openLink] = useAction(async () => {
    const confirmation = {
      title: 'Open this link outside Covey?',
      message: url,
      confirmLabel: 'Open link',
    };
    if (await requestConfirmation(confirmation)) await Linking.openURL(url);
  }, 'That link couldn’t be opened.');

  if (!OPENABLE_URL_PATTERN.test(url)) return children;
  return (
    <NativeText role="link" onPress={openLink} style={styles.link}>
      {children}
    </NativeText>
  );
}

function InlineToken({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();

  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <NativeText style={styles[token.type]}>
          <MarkdownInline tokens={token.tokens} />
        </NativeText>
      );
    case 'codespan':
      return <NativeText style={styles.code}>{token.text}</NativeText>;
    case 'link':
      return (
        <MarkdownLink url={token.href}>
          <MarkdownInline tokens={token.tokens} />
        </MarkdownLink>
      );
    // Loading a remote image would tell its host when the text is read.
    case 'image':
      return (
        <MarkdownLink url={token.href}>
          {token.text === '' ? 'Image' : `Image: ${token.text}`}
        </MarkdownLink>
      );
    case 'br':
      return '\n';
    case 'paragraph':
    case 'text':
      return token.tokens === undefined ? token.text : <MarkdownInline tokens={token.tokens} />;
    case 'escape':
      return token.text;
    case 'checkbox':
      return null;
    default:
      return token.raw;
  }
}

export function MarkdownInline({ tokens }: { tokens: Token[] }): ReactNode {
  return narrowTokens(tokens).map((token, index) => <InlineToken key={index} token={token} />);
}

const useStyles = createStyles(({ colors }) => ({
  strong: { fontFamily: font.semibold },
  em: { fontFamily: font.italic },
  del: { textDecorationLine: 'line-through' },
  code: { backgroundColor: colors.surfaceVariant },
  link: { color: colors.brand, textDecorationLine: 'underline' },
}));
