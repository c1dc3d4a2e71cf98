import isEqual from 'fast-deep-equal/es6';
import type { Database } from '../database';
import type { RecordReader } from '../records';
import { TableReadTracker } from './TableReadTracker';

/** Caches the result of a query until a table that the query read changes. */
export class LiveQuery<Result> {
  private cache: { result: Result; tracker: TableReadTracker } | null = null;

  constructor(
    private readonly database: Database,
    private readonly runQuery: (reader: RecordReader) => Result,
  ) {}

  /** Returns the same object for as long as the result is deeply equal. */
  readonly getResult = (): Result => {
    const { cache } = this;
    if (cache !== null && !cache.tracker.isStale()) return cache.result;

    const tracker = new TableReadTracker(this.database);
    const newResult = this.runQuery(tracker.reader);
    const result = cache !== null && isEqual(cache.result, newResult) ? cache.result : newResult;
    this.cache = { result, tracker };
    return result;
  };

  readonly subscribeToChanges = (listener: () => void): (() => void) =>
    this.database.subscribeToChanges(listener);
}
