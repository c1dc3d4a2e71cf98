import { Lexer, type MarkedToken, type Token } from 'marked';

/** Deeper nesting would leave no room for text, and thousands of levels overflow the call stack. */
const DEEP_NESTING_PATTERN = /^(?:[ \t]*(?:>|[-+*] |\d+[.)] )){9}|[*_]{100}/m;

/** Parses `source`, keeping single line breaks. Text that nests too deeply stays plain text. */
export function parseMarkdown(source: string): MarkedToken[] {
  if (DEEP_NESTING_PATTERN.test(source)) return [{ type: 'text', raw: source, text: source }];
  return narrowTokens(new Lexer({ gfm: true, breaks: true }).lex(source));
}

/** `Token` also covers the tokens of extensions, and none is registered. */
export function narrowTokens(tokens: Token[]): MarkedToken[] {
  return tokens as MarkedToken[];
}

function getTokenText(token: MarkedToken): string {
  const joinTokens = (tokens: Token[], separator = ''): string =>
    narrowTokens(tokens).map(getTokenText).join(separator);

  switch (token.type) {
    case 'list':
      return joinTokens(token.items, ' · ');
    case 'blockquote':
    case 'list_item':
      return joinTokens(token.tokens, ' ');
    case 'table':
      return [token.header, ...token.rows]
        .flat()
        .map(({ tokens }) => joinTokens(tokens))
        .join(' ');
    default:
      if ('tokens' in token && token.tokens !== undefined) return joinTokens(token.tokens);
      return 'text' in token ? token.text : ' ';
  }
}

/** Returns one line without formatting from the first `maxLength` code units of `source`. */
export function getPlainText(source: string, maxLength: number): string {
  const text = parseMarkdown(source.slice(0, maxLength)).map(getTokenText).join(' ');
  return text.replace(/\s+/g, ' ').trim();
}
