import { normalizeSearchText, parseSearchTerms } from './normalizeSearchText';

it.each([
  ['Zoë', 'zoe'],
  ['𝓐𝓾𝓻𝓸𝓻𝓪', 'aurora'],
  ['ᴡʀᴇɴ', 'wren'],
  ['Ｂｅｅ', 'bee'],
  ['🅹🆄🅽🅾', 'juno'],
  ['Søren Straße', 'soren strasse'],
  ['ЁЛКА', 'елка'],
  ['ΟΔΥΣΣΈΑΣ', 'οδυσσεας'],
  ['İpek', 'ipek'],
  ['مُحَمَّد', 'محمد'],
  ['it’s', "it's"],
])('gives %s and %s the same form', (first, second) => {
  expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
});

it('keeps the vowel signs that distinguish Hindi words', () => {
  expect(normalizeSearchText('काम')).not.toBe(normalizeSearchText('कम'));
});

it('splits input into terms at any whitespace', () => {
  expect(parseSearchTerms('  Oat\tMILK ')).toEqual(['oat', 'milk']);
});

it('keeps only the first 20 terms', () => {
  const words = Array.from({ length: 21 }, (_, index) => `word${index}`);

  expect(parseSearchTerms(words.join(' '))).toEqual(words.slice(0, 20));
});
