import type { Trx } from '@/db/database';
import type { Tables } from '@/db/schema';
import type { Context } from '@/services/context';
import type { ErasureBatch } from './erasure';

/** What one feature stores about a member, for export and for account deletion. */
export interface MemberData<Records> {
  /** The feature's tables that refer to members. */
  tables: (keyof Tables)[];
  export(context: Context, memberId: string): Promise<Records>;
  /** For what grows with the member's activity: each batch is a transaction. They run first. */
  batches?: ErasureBatch[];
  /** The member's row in `users` stays, emptied, so that friends' chats keep their other side. */
  erase?(trx: Trx, memberId: string, now: number): Promise<void>;
}
