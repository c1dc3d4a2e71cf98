import { decodeHTMLStrict } from 'entities/lib/decode.js';
import { Marked, type MarkedToken, type Token } from 'marked';

/** Each level is a native view, and deeper nesting leaves no width for text. */
const MAX_TOKEN_DEPTH = 20;

// Returning `false` selects the standard rule, and returning `undefined` keeps the input as text.
const MARKED = new Marked({
  breaks: true,
  tokenizer: {
    // As on Discord, ">18" is not a quote and "~hello~" is not struck through.
    blockquote: (source) => (/^ *>+\s/.test(source) ? false : undefined),
    del: (source) => (source.startsWith('~~') ? false : undefined),
    // A line such as "[age]: 25" would otherwise be an invisible link definition.
    def: () => undefined,
    // Tags are shown as text, so the Markdown between them must still be parsed.
    html: () => undefined,
  },
});

/** `Token` also covers the tokens of extensions, and none is registered. */
export function narrowTokens(tokens: Token[]): MarkedToken[] {
  return tokens as MarkedToken[];
}

export function listChildTokens(token: MarkedToken): MarkedToken[] {
  if (token.type === 'list') return token.items;
  const containers = token.type === 'table' ? [token.header, ...token.rows].flat() : [token];
  return narrowTokens(
    containers.flatMap((container) => ('tokens' in container ? (container.tokens ?? []) : [])),
  );
}

function isWithinDepth(tokens: MarkedToken[], maxDepth: number): boolean {
  return tokens.every(
    (token) => maxDepth > 0 && isWithinDepth(listChildTokens(token), maxDepth - 1),
  );
}

/** The lexer leaves named entities such as `&nbsp;` for a browser to decode. */
function decodeEntities(tokens: MarkedToken[]): void {
  for (const token of tokens) {
    if (token.type === 'text') token.text = decodeHTMLStrict(token.text);
    decodeEntities(listChildTokens(token));
  }
}

/** Parses `source`, keeping single line breaks. Text that nests too deeply stays plain text. */
export function parseMarkdown(source: string): MarkedToken[] {
  const plainTokens: MarkedToken[] = [{ type: 'text', raw: source, text: source }];
  try {
    const tokens = narrowTokens(MARKED.lexer(source));
    decodeEntities(tokens);
    return isWithinDepth(tokens, MAX_TOKEN_DEPTH) ? tokens : plainTokens;
  } catch {
    // Thousands of nesting levels overflow the call stack of the lexer.
    return plainTokens;
  }
}
