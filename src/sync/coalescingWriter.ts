/** Runs one write at a time. Requests that arrive before a write starts share that write. */
export class CoalescingWriter {
  private lastWrite: Promise<void> = Promise.resolve();
  private waitingWrite: Promise<void> | null = null;

  constructor(private readonly write: () => Promise<void>) {}

  /** Settles with the result of a write that starts after this call. */
  requestWrite(): Promise<void> {
    if (!this.waitingWrite) {
      this.waitingWrite = this.lastWrite.then(() => {
        this.waitingWrite = null;
        return this.write();
      });
      this.lastWrite = this.waitingWrite.catch(() => undefined);
    }
    return this.waitingWrite;
  }

  /** Resolves when every requested write has settled. */
  waitUntilIdle(): Promise<void> {
    return this.lastWrite;
  }
}
