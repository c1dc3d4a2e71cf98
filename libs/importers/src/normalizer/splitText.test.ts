import { countCharacters } from '@covey/domain';
import fc from 'fast-check';
import { splitText } from './splitText';

it('counts an astral character once', () => {
  expect(splitText('𝓐𝓑𝓒', 3)).toEqual(['𝓐𝓑𝓒']);
});

it('keeps a grapheme of several code points together', () => {
  expect(splitText('ab👩‍🚀c', 4)).toEqual(['ab', '👩‍🚀c']);
});

it('loses nothing and exceeds no limit for any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.integer({ min: 1, max: 8 }),
      (text, maxLength) => {
        const parts = splitText(text, maxLength);

        expect(parts.join('')).toBe(text);
        expect(Math.max(...parts.map(countCharacters))).toBeLessThanOrEqual(maxLength);
      },
    ),
  );
});
