import { getPlainText, parseMarkdown } from './parseMarkdown';

it.each([
  ['# Plan\n\n**Bold** and *italic*', 'Plan Bold and italic'],
  ['- tea\n- toast', 'tea · toast'],
  ['[the map](https://example.org)', 'the map'],
  ['first\nsecond', 'first second'],
  ['a < b & <b>c</b>', 'a < b & <b>c</b>'],
])('reduces %j to the plain text %j', (source, expectedText) => {
  expect(getPlainText(source, 100)).toBe(expectedText);
});

it('keeps thousands of nested quotes as plain text', () => {
  expect(parseMarkdown('>'.repeat(20_000))).toMatchObject([{ type: 'text' }]);
});
