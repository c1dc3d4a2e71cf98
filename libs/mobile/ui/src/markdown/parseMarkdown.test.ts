import { parseMarkdown } from './parseMarkdown';

it.each([
  ['quotes', `${'> '.repeat(10_000)}a`],
  ['emphasis', `${'*a _b '.repeat(200)}c${' b_ a*'.repeat(200)}`],
  ['lists', Array.from({ length: 200 }, (_, depth) => `${'  '.repeat(depth)}- a`).join('\n')],
])('keeps deeply nested %s as plain text', (_, source) => {
  expect(parseMarkdown(source).map(({ type }) => type)).toEqual(['text']);
});

it('formats a text that contains a long divider', () => {
  const tokens = parseMarkdown(`# Plan\n${'_'.repeat(100)}`);

  expect(tokens.map(({ type }) => type)).toEqual(['heading', 'hr']);
});
