import { normalizeSearchText } from '../text';

// A letter with its accents, or a joined emoji. A highlight that split one would render it incorrectly.
const CHARACTER_CLUSTER_PATTERN = /.(?:\p{M}|\p{Emoji_Modifier}|\u200d.)*/gsu;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** `terms` come from `parseSearchTerms`. */
export function countMatchingTerms(text: string, terms: readonly string[]): number {
  const normalizedText = normalizeSearchText(text);
  return terms.filter((term) => normalizedText.includes(term)).length;
}

export function containsSearchTerms(text: string, terms: readonly string[]): boolean {
  return countMatchingTerms(text, terms) === terms.length;
}

/** Returns one flag per code unit of `normalizedText`: whether it is part of a term. */
function markMatches(normalizedText: string, terms: readonly string[]): boolean[] {
  const matchFlags = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let index = normalizedText.indexOf(term);
    while (index !== -1) {
      matchFlags.fill(true, index, index + term.length);
      index = normalizedText.indexOf(term, index + term.length);
    }
  }
  return matchFlags;
}

/**
 * Splits the original `text` into matching and other segments. Normalization changes lengths ("ß"
 * becomes "ss"), so each cluster is normalized on its own to map the positions back.
 */
export function splitSearchMatches(text: string, terms: readonly string[]): TextSegment[] {
  const clusters = Array.from(text.match(CHARACTER_CLUSTER_PATTERN) ?? [], (original) => ({
    original,
    normalized: normalizeSearchText(original),
  }));
  const matchFlags = markMatches(clusters.map(({ normalized }) => normalized).join(''), terms);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { original, normalized } of clusters) {
    const isMatch = matchFlags.slice(offset, offset + normalized.length).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += original;
    else segments.push({ text: original, isMatch });
    offset += normalized.length;
  }
  return segments;
}
