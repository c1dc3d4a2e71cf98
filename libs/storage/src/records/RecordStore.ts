import {
  applyAutomaticEdit,
  applyRecreation,
  applyUserEdit,
  buildRecord,
  createUserWriteHlc,
  isPurged,
  parseRecord,
  ZERO_HLC,
  type FieldsOf,
  type RecordOf,
  type RecordType,
  type WriteContext,
} from '@covey/domain';
import type { Database } from '../database';
import { enqueueChange } from '../outbox/outboxEntries';
import { RecordReader } from './RecordReader';
import { encodeRow } from './rowCodec';
import { TransactionRunner, type BatchRunner } from './TransactionRunner';

export interface RecordStoreOptions {
  nodeId: string;
  getNow: () => Date;
  generateId: () => string;
}

export interface RecordChange<Type extends RecordType = RecordType> {
  type: Type;
  /** Null if the change creates the record. */
  previous: RecordOf<Type> | null;
  current: RecordOf<Type>;
}

/** What a command writes through. It stamps clocks and fills the outbox in the same transaction. */
export class RecordStore extends RecordReader {
  readonly nodeId: string;
  readonly getNow: () => Date;
  readonly generateId: () => string;
  private readonly transactions: TransactionRunner;
  private recordedChanges: RecordChange[] | null = null;

  constructor(
    override readonly database: Database,
    { nodeId, getNow, generateId }: RecordStoreOptions,
  ) {
    super(database);
    this.nodeId = nodeId;
    this.getNow = getNow;
    this.generateId = generateId;
    this.transactions = new TransactionRunner(database);
  }

  getWriteContext(): WriteContext {
    return { now: this.getNow(), nodeId: this.nodeId };
  }

  /** Creates a record. With a deterministic `id` that exists, deleted or not, it overwrites it. */
  createRecord<Type extends RecordType>(
    type: Type,
    fields: FieldsOf<Type>,
    id = this.generateId(),
  ): RecordOf<Type> {
    const context = this.getWriteContext();
    const previous = this.getRecordOrTombstone(type, id);
    const hlc = createUserWriteHlc(ZERO_HLC, context.now, context.nodeId);
    const current =
      previous === null
        ? buildRecord(type, fields, { id, hlc, createdAt: context.now.toISOString() })
        : parseRecord(type, applyRecreation(previous, fields, context));
    this.saveChange({ type, previous, current });
    return current;
  }

  /**
   * Stores a user's edit. A form passes the values that it opened with as `baseline`, so that a
   * field which another device changed in the meantime is not overwritten.
   */
  updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    values: Partial<FieldsOf<Type>>,
    baseline?: Partial<FieldsOf<Type>>,
  ): RecordOf<Type> {
    const previous = this.requireRecordOrTombstone(type, id);
    // A purged record has no content left, so every value is written.
    const isBaselineUsable = baseline !== undefined && !isPurged(type, previous);
    const edit = { values, baseline: isBaselineUsable ? baseline : (previous as FieldsOf<Type>) };
    const edited = applyUserEdit<Type>(previous, edit, this.getWriteContext());
    if (edited === previous) return previous;

    const current = parseRecord(type, edited);
    this.saveChange({ type, previous, current });
    return current;
  }

  /** Stores an edit that the app makes on its own. It loses to any user's edit of those fields. */
  updateRecordAutomatically<Type extends RecordType>(
    type: Type,
    id: string,
    values: Partial<FieldsOf<Type>>,
  ): void {
    const previous = this.requireRecordOrTombstone(type, id);
    const edited = applyAutomaticEdit<Type>(previous, values);
    if (edited !== previous)
      this.saveChange({ type, previous, current: parseRecord(type, edited) });
  }

  /** Stores a record that already has its clocks, and queues it for the other devices. */
  saveChange<Type extends RecordType>(change: RecordChange<Type>): void {
    this.runTransaction(() => {
      this.saveLocally(change.type, change.current);
      enqueueChange(this.database, change);
      this.recordedChanges?.push(change);
    });
  }

  /** Stores a record without an outbox entry: a pulled record or a purge. */
  saveLocally<Type extends RecordType>(type: Type, record: RecordOf<Type>): void {
    this.runTransaction(() => this.database.upsertRecord(type, encodeRow(type, record)));
  }

  /** Runs `operation` in one transaction and returns the changes that it saved. */
  recordChanges(operation: () => void): RecordChange[] {
    const changes: RecordChange[] = [];
    this.runTransaction(() => {
      this.recordedChanges = changes;
      try {
        operation();
      } finally {
        this.recordedChanges = null;
      }
    });
    return changes;
  }

  /** Commits the writes of `operation` together. A nested call joins the outer transaction. */
  runTransaction<Result>(operation: () => Result): Result {
    return this.transactions.runTransaction(operation);
  }

  /**
   * One transaction for long work such as an import. `operation` writes only inside `runBatch`,
   * which yields to the UI. Any other write throws until the transaction ends.
   */
  runBulkTransaction<Result>(
    operation: (runBatch: BatchRunner) => Promise<Result>,
  ): Promise<Result> {
    return this.transactions.runBulkTransaction(operation);
  }

  /** Calls `operation` once no bulk transaction is open. Background work reads and writes here. */
  runWhenIdle<Result>(operation: () => Result): Promise<Result> {
    return this.transactions.runWhenIdle(operation);
  }

  requireRecordOrTombstone<Type extends RecordType>(type: Type, id: string): RecordOf<Type> {
    const record = this.getRecordOrTombstone(type, id);
    if (record === null) throw new Error(`No ${type} record has id ${id}`);
    return record;
  }
}
