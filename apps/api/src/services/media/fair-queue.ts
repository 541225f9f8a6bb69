import pLimit, { type LimitFunction } from 'p-limit';

/** Whose work it is, and a signal that aborts when nobody waits for it any more. */
export interface Requester {
  memberId: string;
  signal: AbortSignal;
}

/**
 * Runs a few jobs at a time, and only one of each member's. A member's next job joins the back of
 * the queue, so sixty of theirs hold up another's no longer than one does.
 */
export class FairQueue {
  private readonly shared: LimitFunction;
  private readonly byMember = new Map<string, { own: LimitFunction; jobs: number }>();
  /** The jobs that are waiting or running. */
  length = 0;

  constructor(atOnce: number) {
    this.shared = pLimit(atOnce);
  }

  async run<Result>({ memberId, signal }: Requester, job: () => Promise<Result>): Promise<Result> {
    const member = this.byMember.get(memberId) ?? { own: pLimit(1), jobs: 0 };
    this.byMember.set(memberId, member);
    member.jobs += 1;
    this.length += 1;
    try {
      return await member.own(() => {
        signal.throwIfAborted();
        return this.shared(() => {
          signal.throwIfAborted();
          return job();
        });
      });
    } finally {
      this.length -= 1;
      if ((member.jobs -= 1) === 0) this.byMember.delete(memberId);
    }
  }
}
