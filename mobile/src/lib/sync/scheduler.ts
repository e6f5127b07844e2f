const POLL_INTERVAL_MS = 5000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Decides when to sync: on request, by polling, and with exponential backoff after a failure. */
export class SyncScheduler {
  private readonly sync: () => Promise<boolean>;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isPolling = false;
  private isRunning = false;
  private isRequested = false;

  /** `sync` resolves to false if it failed. */
  constructor(sync: () => Promise<boolean>) {
    this.sync = sync;
  }

  /** Syncs now, or once more after the cycle in progress. */
  readonly requestSync = (): void => {
    this.isRequested = true;
    if (!this.isRunning) void this.runCycles();
  };

  startPolling(): void {
    this.isPolling = true;
    this.requestSync();
  }

  stopPolling(): void {
    this.isPolling = false;
    clearTimeout(this.timer);
  }

  private async runCycles(): Promise<void> {
    clearTimeout(this.timer);
    this.isRunning = true;
    while (this.isRequested) {
      this.isRequested = false;
      this.failureCount = (await this.sync()) ? 0 : this.failureCount + 1;
    }
    this.isRunning = false;
    if (this.isPolling)
      this.timer = setTimeout(this.requestSync, this.getDelay());
  }

  private getDelay(): number {
    if (this.failureCount === 0) return POLL_INTERVAL_MS;
    const delay = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1),
      MAX_RETRY_DELAY_MS,
    );
    // Jitter keeps devices from returning together after an outage.
    return delay * (1 - Math.random() / 4);
  }
}
