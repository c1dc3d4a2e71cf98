import type { Database } from '../database';

/** Runs `writeBatch` inside the bulk transaction, then yields to the event loop. */
export type BatchRunner = <Result>(writeBatch: () => Result) => Promise<Result>;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Lets transactions nest, and keeps other writers out of a bulk transaction between its batches. */
export class TransactionRunner {
  private isWriting = false;
  private bulkTransaction: Promise<unknown> | null = null;

  constructor(private readonly database: Database) {}

  runTransaction<Result>(operation: () => Result): Result {
    if (this.isWriting) return operation();
    return this.database.runTransaction(() => this.runAsWriter(operation));
  }

  runBulkTransaction<Result>(
    operation: (runBatch: BatchRunner) => Promise<Result>,
  ): Promise<Result> {
    const runBatch: BatchRunner = async (writeBatch) => {
      const result = this.runAsWriter(writeBatch);
      await yieldToEventLoop();
      return result;
    };
    return this.runWhenIdle(() => {
      const transaction = this.database
        .runAsyncTransaction(() => operation(runBatch))
        .finally(() => {
          this.bulkTransaction = null;
        });
      this.bulkTransaction = transaction;
      return transaction;
    });
  }

  async runWhenIdle<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    while (this.bulkTransaction !== null) await Promise.allSettled([this.bulkTransaction]);
    return operation();
  }

  private runAsWriter<Result>(operation: () => Result): Result {
    this.isWriting = true;
    try {
      return operation();
    } finally {
      this.isWriting = false;
    }
  }
}
