import { randomUUID } from 'node:crypto';
import { InMemoryEngine } from '@covey/dev/fakes/InMemoryEngine';
import { Database, openRecordStore, type DatabaseEngine, type RecordStore } from '@covey/storage';

export const TEST_START_TIME = '2027-01-08T12:00:00.000Z';

/** A clock that stands still until a test moves it. */
export class TestClock {
  private time: number;

  constructor(timestamp: string = TEST_START_TIME) {
    this.time = Date.parse(timestamp);
  }

  readonly getNow = (): Date => new Date(this.time);

  setTime(timestamp: string): void {
    this.time = Date.parse(timestamp);
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
  }
}

let createEngine: () => DatabaseEngine = () => new InMemoryEngine();

/** `npm run test:realm` calls this, so that the same tests run on Realm. */
export function setTestEngineFactory(engineFactory: () => DatabaseEngine): void {
  createEngine = engineFactory;
}

/** Returns the store of a new device: it holds only the default records. */
export function createTestStore(clock = new TestClock()): RecordStore {
  return openRecordStore(new Database(createEngine()), {
    getNow: clock.getNow,
    generateId: randomUUID,
  });
}
