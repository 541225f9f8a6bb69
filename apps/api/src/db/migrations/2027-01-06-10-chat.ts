import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

const member: Column = (column) => column.notNull().references('users.id');
const dog: Column = (column) => column.references('dogs.id').onDelete('set null');
const friendship: Column = (column) =>
  column.notNull().references('friendships.id').onDelete('cascade');
const fromZero: Column = (column) => column.notNull().defaultTo(0);

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('friendships')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('first_user_id', 'text', member)
    .addColumn('second_user_id', 'text', member)
    .addColumn('first_dog_id', 'text', dog)
    .addColumn('second_dog_id', 'text', dog)
    .addColumn('status', 'text', (column) => column.notNull().defaultTo('active'))
    .addColumn('last_seq', 'integer', fromZero)
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .execute();
  for (const side of ['first_user', 'second_user', 'first_dog', 'second_dog']) {
    await schema
      .createIndex(`friendships_by_${side}`)
      .on('friendships')
      .column(`${side}_id`)
      .execute();
  }

  await schema
    .createTable('chats')
    .addColumn('user_id', 'text', member)
    .addColumn('friend_id', 'text', member)
    .addColumn('friendship_id', 'text', friendship)
    .addColumn('read_seq', 'integer')
    .addColumn('unread', 'integer', fromZero)
    .addColumn('active_at', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('chats_pkey', ['friendship_id', 'user_id'])
    .addUniqueConstraint('chats_one_a_pair', ['friend_id', 'user_id'])
    .execute();
  await schema
    .createIndex('chats_by_activity')
    .on('chats')
    .columns(['user_id', 'active_at', 'friendship_id'])
    .execute();

  await schema
    .createTable('messages')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('friendship_id', 'text', friendship)
    .addColumn('seq', 'integer', (column) => column.notNull())
    .addColumn('sender_id', 'text', member)
    .addColumn('body', 'text', (column) => column.notNull())
    .addColumn('removed', 'smallint', fromZero)
    .addColumn('sent_at', 'bigint', (column) => column.notNull())
    .addColumn('read_at', 'bigint')
    .addUniqueConstraint('messages_in_order', ['friendship_id', 'seq'])
    .execute();
  await schema.createIndex('messages_by_sender').on('messages').column('sender_id').execute();
  await schema
    .createIndex('messages_removed')
    .on('messages')
    .columns(['friendship_id', 'removed', 'seq'])
    .where(sql.ref('removed'), '=', 1)
    .execute();
}
