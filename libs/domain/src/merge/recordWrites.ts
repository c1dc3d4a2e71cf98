import { millisecondsInDay } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';
import { BLANK_FIELDS, EPOCH_TIMESTAMP } from '../records/blankFields';
import { DELETED_RECORD_RETENTION_DAYS } from '../records/limits';
import { RECORD_SCHEMAS, type RecordMetadata } from '../records/recordSchemas';
import type { FieldsOf, RecordOf, RecordType } from '../records/recordTypes';
import { extendBodyVersions } from './bodyVersions';
import { createAutomaticWriteHlc, createUserWriteHlc, ZERO_HLC } from './hlc';
import { createRegisters, readRegisters, writeRegisters, type Registers } from './registers';

export interface WriteContext {
  now: Date;
  nodeId: string;
}

export interface RecordEdit<Type extends RecordType> {
  values: Partial<FieldsOf<Type>>;
  /** The values that the user started from. Only the differences from it get a new clock. */
  baseline: Partial<FieldsOf<Type>>;
}

type AnyRecord = RecordOf<RecordType>;
type NewRecordMetadata = Pick<RecordMetadata, 'id' | 'createdAt' | 'hlc'> & Partial<RecordMetadata>;

/** Throws a `ZodError` unless `value` has the shape that other devices accept for `type`. */
export function parseRecord<Type extends RecordType>(type: Type, value: unknown): RecordOf<Type> {
  return RECORD_SCHEMAS[type].parse(value) as RecordOf<Type>;
}

/** Returns a validated record whose fields all carry `metadata.hlc`. */
export function buildRecord<Type extends RecordType>(
  type: Type,
  fields: FieldsOf<Type>,
  metadata: NewRecordMetadata,
): RecordOf<Type> {
  const defaults = { updatedAt: metadata.createdAt, deleted: false, purgeAt: null, fieldHlcs: {} };
  return parseRecord(type, { ...fields, ...defaults, ...metadata });
}

function overwriteRegisters<Target extends AnyRecord>(record: Target, changes: Registers): Target {
  return writeRegisters(record, new Map([...readRegisters(record), ...changes]));
}

function findChangedRegisters(values: object, baseline: object, hlc: string): Registers {
  const newRegisters = createRegisters(values, hlc);
  const changes: Registers = new Map(newRegisters);
  for (const [key, register] of createRegisters(baseline, hlc)) {
    const newRegister = newRegisters.get(key);
    if (isEqual(newRegister?.value, register.value)) {
      changes.delete(key);
    } else if (newRegister === undefined && Reflect.get(values, register.field) !== undefined) {
      changes.set(key, { ...register, value: undefined });
    }
  }
  return changes;
}

/** Applies a user's edit, which also restores a deleted record. Returns `record` if nothing changed. */
export function applyUserEdit<Type extends RecordType>(
  record: RecordOf<Type>,
  { values, baseline }: RecordEdit<Type>,
  { now, nodeId }: WriteContext,
): RecordOf<Type> {
  const hlc = createUserWriteHlc(record.hlc, now, nodeId);
  const changes = findChangedRegisters(values, baseline, hlc);
  if (changes.size === 0) return record;

  const metadata = {
    updatedAt: now.toISOString(),
    deleted: false,
    purgeAt: null,
    bodyVersions:
      'body' in record && changes.has('body') ? extendBodyVersions(record, hlc) : undefined,
  };
  changes.delete('bodyVersions');
  return overwriteRegisters(record, new Map([...changes, ...createRegisters(metadata, hlc)]));
}

/** Writes every field of a deleted record anew, for a deterministic id that is created again. */
export function applyRecreation<Type extends RecordType>(
  record: RecordOf<Type>,
  fields: FieldsOf<Type>,
  { now, nodeId }: WriteContext,
): RecordOf<Type> {
  const hlc = createUserWriteHlc(record.hlc, now, nodeId);
  const timestamp = now.toISOString();
  const metadata = { createdAt: timestamp, updatedAt: timestamp, deleted: false, purgeAt: null };
  const removedElements = findChangedRegisters(fields, record, hlc);
  const newRegisters = createRegisters({ ...fields, ...metadata }, hlc);
  return overwriteRegisters(record, new Map([...removedElements, ...newRegisters]));
}

/** Applies a write that the app makes on its own. Any user write to the same fields wins over it. */
export function applyAutomaticEdit<Type extends RecordType>(
  record: RecordOf<Type>,
  values: Partial<FieldsOf<Type>>,
  baseline?: Partial<FieldsOf<Type>>,
): RecordOf<Type> {
  const changes = findChangedRegisters(values, baseline ?? record, ZERO_HLC);
  for (const [key, register] of changes) {
    register.hlc = createAutomaticWriteHlc(record.fieldHlcs[key] ?? record.hlc);
  }
  return changes.size === 0 ? record : overwriteRegisters(record, changes);
}

export function getDefaultPurgeTime(now: Date): string {
  return new Date(now.getTime() + DELETED_RECORD_RETENTION_DAYS * millisecondsInDay).toISOString();
}

/** Deletes `record` with its content kept until `purgeAt`, or restores it if `purgeAt` is null. */
export function applyDeletionState<Target extends AnyRecord>(
  record: Target,
  purgeAt: string | null,
  { now, nodeId }: WriteContext,
): Target {
  const hlc = createUserWriteHlc(record.hlc, now, nodeId);
  return overwriteRegisters(record, createRegisters({ deleted: purgeAt !== null, purgeAt }, hlc));
}

/**
 * Erases the content of a deleted record. The blanks carry the zero clock, so the content returns
 * if a device that still holds it restores the record.
 */
export function applyPurge<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
): RecordOf<Type> {
  const blanks = { ...BLANK_FIELDS[type], createdAt: EPOCH_TIMESTAMP, updatedAt: EPOCH_TIMESTAMP };
  const tombstone = [...readRegisters(record)].filter(
    ([key]) => key === 'deleted' || key === 'purgeAt',
  );
  return writeRegisters(record, new Map([...createRegisters(blanks, ZERO_HLC), ...tombstone]));
}

export function isPurged<Type extends RecordType>(type: Type, record: RecordOf<Type>): boolean {
  if (!record.deleted || record.createdAt !== EPOCH_TIMESTAMP) return false;
  return isEqual(record, applyPurge(type, record));
}
