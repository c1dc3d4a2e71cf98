import type { MarkedToken, Token } from 'marked';
import { getListItemMarker } from './getListItemMarker';
import { listChildTokens, narrowTokens, parseMarkdown } from './parseMarkdown';

function joinTokens(tokens: Token[], separator = ''): string {
  return narrowTokens(tokens).map(getTokenText).join(separator);
}

function getTokenText(token: MarkedToken): string {
  switch (token.type) {
    case 'list':
      return joinTokens(token.items, ' · ');
    case 'list_item':
      return `${getListItemMarker(token) ?? ''} ${joinTokens(token.tokens, ' ')}`;
    case 'blockquote':
      return joinTokens(token.tokens, ' ');
    case 'table':
      return [token.header, ...token.rows]
        .flat()
        .map(({ tokens }) => joinTokens(tokens))
        .join(' ');
    default:
      return joinTokens(listChildTokens(token)) || ('text' in token ? token.text : ' ');
  }
}

/** Returns one line without formatting from the first `maxLength` code points of `source`. */
export function getPlainText(source: string, maxLength = Infinity): string {
  const codePoints = Array.from(source.slice(0, 2 * maxLength)).slice(0, maxLength);
  return joinTokens(parseMarkdown(codePoints.join('')), ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
