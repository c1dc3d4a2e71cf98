import type { RecordOf, RecordType } from '../records/recordTypes';
import { compareStrings } from '../text/compareStrings';
import { readRegisters, writeRegisters, type Register } from './registers';

// The prefixes rank a removed element and null below every value, so a tie never discards content.
function serializeValue(value: unknown): string {
  if (value === undefined) return '0';
  return value === null ? '1' : `2${JSON.stringify(value)}`;
}

function compareValues(first: unknown, second: unknown): number {
  return first === second ? 0 : compareStrings(serializeValue(first), serializeValue(second));
}

function compareRegisters(first: Register, second: Register): number {
  return (
    compareStrings(first.hlc, second.hlc) ||
    compareValues(first.value, second.value) ||
    second.elementIndex - first.elementIndex
  );
}

/** Merges two versions of one record, field by field. Commutative, associative and idempotent. */
export function mergeRecord<Target extends RecordOf<RecordType>>(
  local: Target,
  remote: Target,
): Target {
  const registers = readRegisters(local);
  for (const [key, remoteRegister] of readRegisters(remote)) {
    const localRegister = registers.get(key);
    if (localRegister === undefined || compareRegisters(remoteRegister, localRegister) > 0) {
      registers.set(key, remoteRegister);
    }
  }
  return writeRegisters(local.hlc > remote.hlc ? local : remote, registers);
}
