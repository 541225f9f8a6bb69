import { sql, type Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createIndex('chats_unread')
    .on('chats')
    .columns(['user_id', 'friend_id', 'unread'])
    .where(sql.ref('unread'), '>', 0)
    .execute();
}
