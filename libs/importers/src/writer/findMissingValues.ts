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

const IMPORT_MILLISECONDS = parseHlc(createImportHlc('')).milliseconds;

/** Whether a field holds a built-in default, or a null that no user wrote. */
function isUnset({ value, hlc }: Register): boolean {
  return hlc === ZERO_HLC || (value === null && parseHlc(hlc).milliseconds <= IMPORT_MILLISECONDS);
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
