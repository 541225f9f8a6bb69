/** Lets a shutdown wait for work that nobody else awaits. */
export class WorkInProgress {
  private readonly unsettled = new Set<Promise<unknown>>();

  track<Result>(work: Promise<Result>): Promise<Result> {
    const forget = (): boolean => this.unsettled.delete(work);
    this.unsettled.add(work);
    work.then(forget, forget);
    return work;
  }

  async finished(): Promise<void> {
    while (this.unsettled.size > 0) await Promise.allSettled(this.unsettled);
  }
}
