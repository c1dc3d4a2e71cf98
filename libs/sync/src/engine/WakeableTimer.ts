/** A delay that can end early. A `wake` between two waits ends the next one, so none is lost. */
export class WakeableTimer {
  private isWakePending = false;
  private shortenDelay: (() => void) | null = null;

  async wait(delayMs: number): Promise<void> {
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, this.isWakePending ? 0 : delayMs);
      this.shortenDelay = () => {
        clearTimeout(timer);
        // A separate task lets the UI render the write that caused the wake first.
        setTimeout(resolve, 0);
      };
    });
    this.isWakePending = false;
    this.shortenDelay = null;
  }

  wake(): void {
    if (!this.isWakePending) this.shortenDelay?.();
    this.isWakePending = true;
  }
}
