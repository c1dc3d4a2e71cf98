import {
  BLANK_FIELDS,
  buildRecord,
  formatHlc,
  type RecordOf,
  type RecordType,
} from '@covey/domain';
import type { RecordStore } from '@covey/storage';
import { millisecondsInMinute } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { v4 as createUuidV4 } from 'uuid';

export const MINUTES_PER_DAY = 1440;

export interface SampleOptions {
  now: Date;
  seed: number;
}

/** Writes backdated records. The same options give the same records. */
export class SampleWriter {
  readonly now: Date;
  private readonly generator: ReturnType<typeof xoroshiro128plus>;

  constructor(
    private readonly store: RecordStore,
    { now, seed }: SampleOptions,
  ) {
    this.now = startOfMinute(now);
    this.generator = xoroshiro128plus(seed);
  }

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  /** A `skew` above 1 favors the first items. */
  pickItem<Item>(items: readonly Item[], skew = 1): Item {
    const fraction = (this.pickInteger(0, 999_999) / 1_000_000) ** skew;
    const item = items[Math.floor(fraction * items.length)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  /** In most systems a few members account for most activity. They come first in `memberIds`. */
  pickMember(memberIds: readonly string[]): string {
    return this.pickItem(this.pickBoolean(85) ? memberIds.slice(0, 7) : memberIds, 1.5);
  }

  pickBoolean(truePercentage: number): boolean {
    return this.pickInteger(1, 100) <= truePercentage;
  }

  generateId(): string {
    return createUuidV4({ random: new Uint8Array(16).map(() => this.pickInteger(0, 255)) });
  }

  getTimestamp(minutesAgo: number): string {
    return new Date(this.now.getTime() - minutesAgo * millisecondsInMinute).toISOString();
  }

  addRecord<Type extends RecordType>(
    type: Type,
    minutesAgo: number,
    values: Partial<RecordOf<Type>>,
  ): RecordOf<Type> {
    const createdAt = this.getTimestamp(minutesAgo);
    const hlc = formatHlc({
      milliseconds: Date.parse(createdAt),
      counter: 0,
      nodeId: this.store.nodeId,
    });
    const { id = this.generateId(), deleted = false, purgeAt = null } = values;
    const record = buildRecord(
      type,
      { ...BLANK_FIELDS[type], ...values },
      { id, createdAt, hlc, deleted, purgeAt },
    );
    this.store.saveLocally(type, record);
    return record;
  }
}
