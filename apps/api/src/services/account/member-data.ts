import type { Trx } from '@/db/database';
import type { Tables } from '@/db/schema';
import type { Context } from '@/services/context';

/** What one feature stores about a member, for export and for account deletion. */
export interface MemberData<Records> {
  /** The feature's tables that refer to members. */
  tables: (keyof Tables)[];
  export(context: Context, memberId: string): Promise<Records>;
  /** The member's row in `users` stays, emptied, so that friends' chats keep their other side. */
  erase(trx: Trx, memberId: string, now: number): Promise<void>;
}
