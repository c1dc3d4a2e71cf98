/** Holds the time of its last update, so that all subscribers render the same value. */
export class ObservableClock {
  private readonly listeners = new Set<() => void>();
  private now: Date;

  constructor(private readonly getNow: () => Date) {
    this.now = getNow();
  }

  readonly getResult = (): Date => this.now;

  readonly subscribeToChanges = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly updateTime = (): void => {
    this.now = this.getNow();
    for (const listener of this.listeners) listener();
  };
}
