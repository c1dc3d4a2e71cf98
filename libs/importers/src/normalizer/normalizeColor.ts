import { getPresetColor } from '@covey/domain';
import type { WarningCounter } from '../report/WarningCounter';

const HEX_COLOR_PATTERN = /^#?([\da-f]{3}|[\da-f]{6}|[\da-f]{8})$/;

/** Exporters disagree on whether alpha comes first or last, so an opaque end decides. */
function dropAlphaDigits(digits: string, warnings: WarningCounter): string {
  const isStartOpaque = digits.startsWith('ff');
  const isEndOpaque = digits.endsWith('ff');
  if (isStartOpaque === isEndOpaque) warnings.addWarning('ambiguousColor');
  return isEndOpaque && !isStartOpaque ? digits.slice(0, 6) : digits.slice(2);
}

/** Returns #rrggbb. A missing or invalid color becomes the preset for `rowIndex`. */
export function normalizeColor(
  color: string | null | undefined,
  rowIndex: number,
  warnings: WarningCounter,
): string {
  const [, digits] = HEX_COLOR_PATTERN.exec(color?.trim().toLowerCase() ?? '') ?? [];
  if (digits === undefined) {
    if (color) warnings.addWarning('invalidColor');
    return getPresetColor(rowIndex);
  }
  if (digits.length === 3) return `#${digits.replace(/./g, '$&$&')}`;
  return `#${digits.length === 8 ? dropAlphaDigits(digits, warnings) : digits}`;
}
