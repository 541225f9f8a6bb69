import type { Kysely } from 'kysely';
import { guardDeletedMembers } from '@/db/deleted-members';

export function up(db: Kysely<unknown>): Promise<void> {
  return guardDeletedMembers(db);
}
