import { ValidationError } from '../validation';

const FULL_WIDTH_PATTERN = /[＋-９]/g;
const NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** A double holds this many decimal digits exactly. */
export const MAX_NUMBER_DIGIT_COUNT = 15;

/** Parses a number typed with a decimal point or a decimal comma. Empty text becomes null. */
export function parseNumberInput(input: string): number | null {
  const text = input
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .trim()
    .replace(/^[−–]/, '-');
  if (text === '') return null;
  if (!NUMBER_PATTERN.test(text)) throw new ValidationError('Enter a number, such as 34 or -1.5.');

  const decimalText = text.replace(',', '.');
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) {
    throw new ValidationError(
      `That could mean two numbers. Enter ${text.replace(',', '')} or ${decimalText}.`,
    );
  }
  if (text.replace(/\D/g, '').length > MAX_NUMBER_DIGIT_COUNT) {
    throw new ValidationError(`Use ${MAX_NUMBER_DIGIT_COUNT} digits or fewer.`);
  }
  return Number(decimalText);
}
