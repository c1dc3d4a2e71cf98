import { getPlainText } from './getPlainText';

it.each([
  ['# Plan\n\n**Bold** and *italic*', 'Plan Bold and italic'],
  ['> quoted ~~text~~', 'quoted text'],
  ['- tea\n- toast', 'tea · toast'],
  ['- [x] tea\n- [ ] toast', '☑ tea · ☐ toast'],
  ['2019. Moved\n2023. Returned', '2019. Moved · 2023. Returned'],
  ['[the map](https://example.org)', 'the map'],
  ['first\nsecond', 'first second'],
  ['tea&nbsp;&amp;&emsp;toast', 'tea & toast'],
  ['<center>\n**Wren**\n</center>', '<center> Wren </center>'],
])('reduces %j to the plain text %j', (source, expectedText) => {
  expect(getPlainText(source, 100)).toBe(expectedText);
});

it.each(['a < b & <b>c</b>', '>18', '>_<', '~hello~', '[age]: 25', 'R&D &copy'])(
  'keeps %j unchanged',
  (source) => {
    expect(getPlainText(source, 100)).toBe(source);
  },
);

it('truncates between code points', () => {
  expect(getPlainText('a🦊🦊', 2)).toBe('a🦊');
});
