import {
  createImportHlc,
  createRegisters,
  parseHlc,
  readRegisters,
  ZERO_HLC,
  type FieldsOf,
  type RecordOf,
  type RecordType,
  type Register,
} from '@covey/domain';
import isEqual from 'fast-deep-equal';
import { MISSING_ATTACHMENT_TEXT } from '../normalizer/normalizeChat';

const IMPORT_MILLISECONDS = parseHlc(createImportHlc('')).milliseconds;

/** Whether a field holds a built-in default, or a null or placeholder that no user wrote. */
function isUnset({ value, hlc }: Register): boolean {
  const isBlank = value === null || value === MISSING_ATTACHMENT_TEXT;
  return hlc === ZERO_HLC || (isBlank && parseHlc(hlc).milliseconds <= IMPORT_MILLISECONDS);
}

/**
 * Returns what `imported` adds to `stored` without undoing anything that a user did: values for
 * unset fields, and set elements that the record has never held.
 */
export function findMissingValues(
  stored: RecordOf<RecordType>,
  imported: FieldsOf<RecordType>,
): Partial<FieldsOf<RecordType>> {
  const storedRegisters = readRegisters(stored);
  const values: Record<string, unknown> = {};
  for (const [key, { field, value }] of createRegisters(imported, ZERO_HLC)) {
    const storedRegister = storedRegisters.get(key);
    if (storedRegister === undefined) {
      values[field] = [...((values[field] ?? Reflect.get(stored, field)) as unknown[]), value];
    } else if (isUnset(storedRegister) && !isEqual(storedRegister.value, value)) {
      values[field] = value;
    }
  }
  return values;
}
