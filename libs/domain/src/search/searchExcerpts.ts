import { MAX_NAME_LENGTH } from '../records';
import { countCharacters } from '../validation';
import { countMatchingTerms, splitSearchMatches } from './searchMatches';

const MAX_LEADING_LENGTH = 32;
const MAX_EXCERPT_LENGTH = 160;

/** Returns the first of the lines of `text` that contain the most terms. Blank lines are skipped. */
export function findBestMatchingLine(text: string, terms: readonly string[]): string {
  let bestMatch = { line: '', termCount: -1 };
  for (const line of text.split('\n')) {
    const termCount = countMatchingTerms(line, terms);
    if (termCount > bestMatch.termCount && line.trim() !== '') bestMatch = { line, termCount };
    if (bestMatch.termCount === terms.length) break;
  }
  return bestMatch.line.trim();
}

/** Returns the part of `line` around its first match. A line as short as a name stays whole. */
export function buildSearchExcerpt(line: string, terms: readonly string[]): string {
  if (countCharacters(line) <= MAX_NAME_LENGTH) return line;

  const [firstSegment, secondSegment] = splitSearchMatches(line, terms);
  const leadingText = secondSegment?.isMatch ? (firstSegment?.text ?? '') : '';
  const remainingCharacters = Array.from(line.slice(leadingText.length));
  const suffix = remainingCharacters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return (
    shortenLeadingText(leadingText) +
    remainingCharacters.slice(0, MAX_EXCERPT_LENGTH).join('') +
    suffix
  );
}

function shortenLeadingText(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_LEADING_LENGTH) return text;
  // The cut usually falls inside a word, so the text resumes at the next one.
  return `…${characters
    .slice(-MAX_LEADING_LENGTH)
    .join('')
    .replace(/^\S*\s/, '')}`;
}
