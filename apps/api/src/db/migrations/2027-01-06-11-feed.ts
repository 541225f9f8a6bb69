import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('posts')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('author_id', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('dog_id', 'text', (column) => column.references('dogs.id').onDelete('set null'))
    .addColumn('media_keys', 'text', (column) => column.notNull())
    .addColumn('media_type', 'text', (column) => column.notNull())
    .addColumn('aspect_ratio', 'double precision', (column) => column.notNull().defaultTo(1))
    .addColumn('caption', 'text', (column) => column.notNull())
    .addColumn('like_count', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('comment_count', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('status', 'text', (column) => column.notNull().defaultTo('published'))
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .execute();

  await schema
    .createTable('post_likes')
    .addColumn('post_id', 'text', (column) =>
      column.notNull().references('posts.id').onDelete('cascade'),
    )
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
    .addPrimaryKeyConstraint('post_likes_pkey', ['post_id', 'user_id'])
    .execute();

  await schema
    .createTable('comments')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('post_id', 'text', (column) =>
      column.notNull().references('posts.id').onDelete('cascade'),
    )
    .addColumn('author_id', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('body', 'text', (column) => column.notNull())
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .execute();

  for (const [name, table, ...columns] of [
    ['posts_by_status', 'posts', 'status', 'created_at', 'id'],
    ['posts_by_author', 'posts', 'author_id', 'created_at', 'id'],
    ['posts_by_dog', 'posts', 'dog_id'],
    ['post_likes_by_user', 'post_likes', 'user_id', 'post_id'],
    ['comments_by_post', 'comments', 'post_id', 'created_at', 'id'],
    ['comments_by_author', 'comments', 'author_id', 'post_id'],
  ] as const) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
}
