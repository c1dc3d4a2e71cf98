import { parseSearchTerms } from '../text';
import { containsSearchTerms, splitSearchMatches } from './searchMatches';

function bracketMatches(text: string, searchInput: string) {
  return splitSearchMatches(text, parseSearchTerms(searchInput))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['every occurrence in any case', 'Tea, then more tea', 'tea', '[Tea], then more [tea]'],
  ['several terms', 'the library card', 'card lib', 'the [lib]rary [card]'],
  ['overlapping terms as one match', 'kingfisher', 'kingf fish', '[kingfish]er'],
  ['a precomposed accent', 'Ask Zoë now', 'zoe', 'Ask [Zoë] now'],
  ['a combining accent', 'Ask Zoe\u0308 now', 'zoe', 'Ask [Zoe\u0308] now'],
  ['decorative letters', '✧𝓐𝓾𝓻𝓸𝓻𝓪✧', 'uro', '✧𝓐[𝓾𝓻𝓸]𝓻𝓪✧'],
  ['a letter that expands', 'Straße 5', 'strasse', '[Straße] 5'],
  ['a match after text that changes length', 'ﬁß…🦊 tea', 'tea', 'ﬁß…🦊 [tea]'],
  ['Cyrillic', 'Это Ёжик', 'ежик', 'Это [Ёжик]'],
  ['a Greek final sigma', 'Η ΟΔΟΣ μας', 'οδός', 'Η [ΟΔΟΣ] μας'],
  ['Hangul syllables', '오늘 한강에서', '한강', '오늘 [한강]에서'],
  ['a whole joined emoji', 'hi 👩🏽‍💻!', '👩', 'hi [👩🏽‍💻]!'],
  ['pattern syntax as plain text', 'a.*b or axb', '.*', 'a[.*]b or axb'],
  ['nothing without a match', 'one\ntwo', 'three', 'one\ntwo'],
])('highlights %s', (_, text, searchInput, expectedText) => {
  expect(bracketMatches(text, searchInput)).toBe(expectedText);
});

it('requires every term for a match', () => {
  expect(containsSearchTerms('Night owls', ['owl', 'day'])).toBe(false);
});
