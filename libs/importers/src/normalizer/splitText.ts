import { countCharacters } from '@covey/domain';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/**
 * Splits `text` into parts of at most `maxLength` code points that join to `text` again. It splits
 * between graphemes, unless a single grapheme is longer than `maxLength`.
 */
export function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];

  const parts: string[] = [];
  let part = '';
  let partLength = 0;
  for (const grapheme of splitGraphemes(text)) {
    for (const unit of countCharacters(grapheme) > maxLength ? Array.from(grapheme) : [grapheme]) {
      const unitLength = countCharacters(unit);
      if (partLength + unitLength > maxLength) {
        parts.push(part);
        part = '';
        partLength = 0;
      }
      part += unit;
      partLength += unitLength;
    }
  }
  return [...parts, part];
}

export function truncateText(text: string, maxLength: number): string {
  return splitText(text, maxLength)[0] ?? '';
}
