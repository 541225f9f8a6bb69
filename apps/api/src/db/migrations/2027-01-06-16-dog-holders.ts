import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    update media_uses set holder_id = 'dog:' || holder_id where holder_id in (select id from dogs)
  `.execute(db);
}
