export interface UsageTables {
  /** A member's latest day. It ends at `resetsAt`, whatever becomes of their time zone. */
  usageCounters: {
    userId: string;
    resetsAt: number;
    timeZone: string;
    likes: number;
    questions: number;
  };
}
