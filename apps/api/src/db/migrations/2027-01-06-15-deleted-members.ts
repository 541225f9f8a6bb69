import type { Kysely } from 'kysely';
import { guardDeletedMembers } from './support/member-guards';

export function up(db: Kysely<unknown>): Promise<void> {
  return guardDeletedMembers(db);
}
