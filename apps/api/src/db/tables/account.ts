export interface AccountTables {
  /** The last hour's throttled attempts. `subject` is a keyed hash of a client or an address. */
  attempts: { subject: string; id: string; madeAt: number };
  /** Where a member has signed in from, as a keyed hash. */
  knownClients: { userId: string; clientHash: string; seenAt: number };
  /** Closed accounts whose data is still being erased. */
  erasures: { userId: string };
  /** What all server processes must agree on. */
  serverValues: { name: 'throttleKey' | 'scrubDue' | 'choreClock'; value: string };
}
