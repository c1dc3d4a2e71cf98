import {
  isCustomFieldValueOfType,
  MAX_NUMBER_DIGIT_COUNT,
  type FilledCustomField,
} from '@covey/domain';

// Without grouping, so that a year is not shown as "2,019".
const NUMBER_FORMAT = new Intl.NumberFormat(undefined, {
  useGrouping: false,
  maximumSignificantDigits: MAX_NUMBER_DIGIT_COUNT,
});

/** A value of another type than its field, as an import can leave it, is shown as it is stored. */
export function formatCustomFieldValue(
  { definition, value }: FilledCustomField,
  formatLocalDate: (localDate: string) => string,
): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return NUMBER_FORMAT.format(value);
  const isDate = definition.type === 'date' && isCustomFieldValueOfType(value, 'date');
  return isDate ? formatLocalDate(value) : value;
}
