import isEqual from 'fast-deep-equal/es6';
import type { Database } from '../database';
import type { RecordReader } from '../records';
import type { Page, PageRequest } from './findPage';
import { TableReadTracker } from './TableReadTracker';

export const PAGE_SIZE = 50;

/** A live list that grows one page at a time. After a change it reads the loaded range again. */
export class PagedLiveQuery<Item extends { id: string }> {
  private readonly listeners = new Set<() => void>();
  private tracker: TableReadTracker | null = null;
  private loadedRange: Page<Item> = { records: [], nextCursor: null };

  constructor(
    private readonly database: Database,
    private readonly runQuery: (reader: RecordReader, request: PageRequest) => Page<Item>,
  ) {}

  /** An item that did not change keeps its identity, so its row need not render again. */
  readonly getResult = (): Page<Item> => {
    if (this.tracker !== null && !this.tracker.isStale()) return this.loadedRange;

    const previousItems = new Map(this.loadedRange.records.map((item) => [item.id, item]));
    const tracker = new TableReadTracker(this.database);
    const limit = Math.max(PAGE_SIZE, previousItems.size + 1);
    const { records, nextCursor } = this.runQuery(tracker.reader, { cursor: null, limit });
    this.tracker = tracker;
    this.loadedRange = {
      records: records.map((item) => {
        const previousItem = previousItems.get(item.id);
        return previousItem !== undefined && isEqual(previousItem, item) ? previousItem : item;
      }),
      nextCursor,
    };
    return this.loadedRange;
  };

  readonly loadNextPage = (): void => {
    const { records, nextCursor: cursor } = this.getResult();
    if (cursor === null || this.tracker === null) return;

    const page = this.runQuery(this.tracker.reader, { cursor, limit: PAGE_SIZE });
    this.loadedRange = { records: [...records, ...page.records], nextCursor: page.nextCursor };
    for (const listener of this.listeners) listener();
  };

  readonly subscribeToChanges = (listener: () => void): (() => void) => {
    const unsubscribeFromDatabase = this.database.subscribeToChanges(listener);
    this.listeners.add(listener);
    return () => {
      unsubscribeFromDatabase();
      this.listeners.delete(listener);
    };
  };
}
