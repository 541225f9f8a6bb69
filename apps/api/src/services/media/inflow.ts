import { SECOND_MS } from '@pet-friends/core/time';

/** More than a phone sends. Uploads pass through the thread that also answers searches. */
const BYTES_A_SECOND = 20 * 2 ** 20;
/** How far uploads may run ahead of that pace, so that an ordinary photo never waits. */
const HEAD_START_MS = 50;

/** All the uploads of one member that are arriving, or not yet stored. They share one pace. */
export class Inflow {
  private static readonly byMember = new Map<string, Inflow>();
  bytes = 0;
  private uploads = 0;
  private busyUntil = 0;

  private constructor(private readonly memberId: string) {}

  /** For each upload, which must also `leave`. */
  static join(memberId: string): Inflow {
    const inflow = Inflow.byMember.get(memberId) ?? new Inflow(memberId);
    Inflow.byMember.set(memberId, inflow);
    inflow.uploads += 1;
    return inflow;
  }

  /** Counts bytes that have arrived, and says for how many milliseconds to hold them back. */
  take(bytes: number, now: number): number {
    this.bytes += bytes;
    this.busyUntil = Math.max(this.busyUntil, now) + (bytes / BYTES_A_SECOND) * SECOND_MS;
    return Math.max(0, this.busyUntil - now - HEAD_START_MS);
  }

  leave(bytes: number): void {
    this.bytes -= bytes;
    if ((this.uploads -= 1) === 0) Inflow.byMember.delete(this.memberId);
  }
}
