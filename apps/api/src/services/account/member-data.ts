import type { Readable } from 'node:stream';
import type { Trx } from '@/db/database';
import type { Tables } from '@/db/schema';
import type { Context } from '@/services/context';
import type { ErasureBatch } from './erasure';

/** Any list may come a page at a time, and one that can grow long must. */
type Paged<Records> = {
  [Key in keyof Records]:
    Records[Key] | (Records[Key] extends unknown[] ? AsyncIterable<Records[Key]> : never);
};

export interface ExportedFile {
  /** Its path in the archive. */
  name: string;
  content: Readable;
  /** Photos and videos do not shrink. */
  compress: boolean;
}

/** What one feature stores about a member, for export and for account deletion. */
export interface MemberData<Records> {
  /** The feature's tables that refer to members. */
  tables: (keyof Tables)[];
  export(context: Context, memberId: string): Promise<Paged<Records>>;
  /** What the export holds beside `data.json`. A file is asked for once the last has been read. */
  files?(context: Context, memberId: string): AsyncIterable<ExportedFile>;
  /** For what grows with the member's activity: each batch is a transaction. They run first. */
  batches?: ErasureBatch[];
  /** The member's row in `users` stays, emptied, so that friends' chats keep their other side. */
  erase?(trx: Trx, memberId: string, now: number): Promise<void>;
}
