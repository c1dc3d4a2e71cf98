import type { CustomFieldValue, Reaction, RecordOf, RecordType } from '../records/recordTypes';
import { compareStrings } from '../text/compareStrings';
import { getNewerHlc } from './hlc';

/** A last-writer-wins cell: one field, or one element of a set field. */
export interface Register {
  field: string;
  /** Undefined for a removed set element. */
  value: unknown;
  hlc: string;
  /** Index in the source array. It orders set elements that one write added together. */
  elementIndex: number;
}

/** Registers by their key in `fieldHlcs`: `field`, or `field/elementKey` for a set element. */
export type Registers = Map<string, Register>;

const KEY_SEPARATOR = '/';

const UNMERGED_FIELDS = ['id', 'hlc', 'fieldHlcs'];

const SET_FIELDS = new Set([
  'assignedMemberIds',
  'customFields',
  'enabledFeatures',
  'memberIds',
  'reactions',
  'roles',
]);

function getElementKey(element: string | CustomFieldValue | Reaction): string {
  if (typeof element === 'string') return element;
  return 'fieldId' in element ? element.fieldId : element.memberId + KEY_SEPARATOR + element.emoji;
}

/** Splits field values into registers that all carry `hlc`. Undefined values are skipped. */
export function createRegisters(values: object, hlc: string): Registers {
  const registers: Registers = new Map();
  for (const field in values) {
    const value = (values as Record<string, unknown>)[field];
    if (value === undefined) continue;
    if (!SET_FIELDS.has(field)) {
      registers.set(field, { field, value, hlc, elementIndex: 0 });
      continue;
    }
    (value as (string | CustomFieldValue | Reaction)[]).forEach((element, elementIndex) => {
      const key = field + KEY_SEPARATOR + getElementKey(element);
      registers.set(key, { field, value: element, hlc, elementIndex });
    });
  }
  return registers;
}

export function readRegisters(record: RecordOf<RecordType>): Registers {
  const registers = createRegisters(record, record.hlc);
  for (const field of UNMERGED_FIELDS) registers.delete(field);
  for (const [key, hlc] of Object.entries(record.fieldHlcs)) {
    const register = registers.get(key);
    if (register !== undefined) {
      register.hlc = hlc;
      continue;
    }
    const [field = ''] = key.split(KEY_SEPARATOR, 1);
    if (SET_FIELDS.has(field) && field in record) {
      registers.set(key, { field, value: undefined, hlc, elementIndex: 0 });
    }
  }
  return registers;
}

function listSetElements(registers: Registers, field: string): unknown[] {
  return [...registers]
    .filter(([, register]) => register.field === field && register.value !== undefined)
    .sort(
      ([firstKey, first], [secondKey, second]) =>
        compareStrings(first.hlc, second.hlc) ||
        first.elementIndex - second.elementIndex ||
        compareStrings(firstKey, secondKey),
    )
    .map(([, register]) => register.value);
}

/** Returns `record` with the values and clocks of `registers`. Its `hlc` never decreases. */
export function writeRegisters<Target extends RecordOf<RecordType>>(
  record: Target,
  registers: Registers,
): Target {
  let hlc = record.hlc;
  for (const register of registers.values()) hlc = getNewerHlc(hlc, register.hlc);

  const values: Record<string, unknown> = {};
  const fieldHlcs: Record<string, string> = {};
  for (const [key, register] of registers) {
    if (register.hlc !== hlc || register.value === undefined) fieldHlcs[key] = register.hlc;
    if (!SET_FIELDS.has(register.field)) values[key] = register.value;
  }
  for (const field of SET_FIELDS) {
    if (field in record) values[field] = listSetElements(registers, field);
  }
  return { ...record, ...values, hlc, fieldHlcs };
}

/** Returns the clock of a field that is not a set. */
export function getFieldHlc<Target extends RecordOf<RecordType>>(
  record: Target,
  field: keyof Target & string,
): string {
  return record.fieldHlcs[field] ?? record.hlc;
}
