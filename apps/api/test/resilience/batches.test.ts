import { randomUUID } from 'node:crypto';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { BATCH_ROWS } from '@/db/batches';
import type { Db } from '@/db/database';
import { closeAccount, eraseClosedAccount } from '@/services/account/delete-account';
import { rewriteCredentials } from '@/services/auth/credentials';
import { tidyPosts } from '@/services/feed/erasure';
import { removePost } from '@/services/feed/write-posts';
import { eventually } from '../operations/site';
import { owner } from '../support/friends';
import { publish } from '../support/posts';
import { sampleDog } from '../support/samples';
import { HAS_POSTGRES } from '../support/test-database';
import { startTestServer } from '../support/test-server';

const FANS = 3.5 * BATCH_ROWS;

async function addUsers(db: Db, count: number) {
  const ids = Array.from({ length: count }, () => randomUUID());
  await db
    .insertInto('users')
    .values(ids.map((id) => ({ id, username: id, createdAt: 0 })))
    .execute();
  return ids;
}

/** Ada's dog and post are liked by many. She has liked, and twice commented on, a post of each. */
async function startWithStar() {
  const server = await startTestServer();
  const { db } = server;
  const ada = await owner(server, 'ada');
  const post = await publish(ada);
  const fans = await addUsers(db, FANS);
  const add = (table: Parameters<Db['insertInto']>[0], rowsOf: (fan: string) => object) =>
    db.insertInto(table).values(fans.flatMap(rowsOf)).execute();
  const made = { createdAt: 0 };
  const comment = (postId: string, authorId: string) => ({
    ...made,
    id: randomUUID(),
    postId,
    authorId,
    body: 'Good dog',
  });
  await add('dogs', (id) => ({
    ...sampleDog(),
    ...made,
    id,
    ownerId: id,
    photoKeys: '[]',
    isMatchActive: 1,
  }));
  await add('likes', (id) => ({ ...made, fromDogId: id, toDogId: ada.dog.id, kind: 'like' }));
  const shown = {
    mediaKeys: '["a"]',
    mediaType: 'photo',
    caption: '',
    likeCount: 1,
    commentCount: 2,
  };
  await add('posts', (id) => ({ ...made, ...shown, id, authorId: id }));
  await add('postLikes', (id) => [
    { postId: post.id, userId: id },
    { postId: id, userId: ada.id },
  ]);
  await add('comments', (id) => [comment(post.id, id), comment(id, ada.id), comment(id, ada.id)]);

  const count = async (table: 'likes' | 'postLikes' | 'comments') =>
    (await db.selectFrom(table).selectAll().execute()).length;
  return { ...server, ada, post, count };
}

test("a busy account goes a batch at a time, with others' writes in between", async () => {
  const { db, context, ada, count } = await startWithStar();
  await db.transaction().execute((trx) => closeAccount(trx, ada.id));
  let isErased = false;
  const erasing = eraseClosedAccount(context, ada.id).finally(() => (isErased = true));
  const seen = new Set<number>();
  // On SQLite a transaction queues for the writer, and so sees every step.
  while (!isErased && !HAS_POSTGRES) {
    const likes = await db
      .transaction()
      .execute((trx) => trx.selectFrom('likes').select('kind').execute());
    seen.add(likes.length);
  }
  await erasing;

  if (!HAS_POSTGRES) expect([...seen].filter(Boolean)).toEqual([350, 250, 150, 50]);
  expect([await count('likes'), await count('postLikes'), await count('comments')]).toEqual([
    0, 0, 0,
  ]);
  const counts = db.selectFrom('posts').select(['likeCount', 'commentCount']).distinct();
  expect(await counts.execute()).toEqual([{ likeCount: 0, commentCount: 0 }]);
});

test("a dog's likes go with it, and only its owner can make them go", async () => {
  const { member, ada, count } = await startWithStar();
  const params = { id: ada.dog.id };
  expect((await (await member('bob')).send(dogEndpoints.remove, { params })).status).toBe(404);
  expect(await count('likes')).toBe(FANS);
  await ada.call(dogEndpoints.remove, { params });
  expect(await count('likes')).toBe(0);
});

test("a popular post's likes and comments follow it", async () => {
  const { ada, post, count } = await startWithStar();
  await ada.call(feedEndpoints.remove, { params: { id: post.id } });
  await eventually(async () =>
    expect([await count('postLikes'), await count('comments')]).toEqual([FANS, 2 * FANS]),
  );
});

test('a chore clears them if the server died first', async () => {
  const { db, context, post, count } = await startWithStar();
  await db.transaction().execute((trx) => removePost(trx, post.id));
  expect(await count('postLikes')).toBeGreaterThan(FANS);
  await tidyPosts(context);
  expect([await count('postLikes'), await count('comments')]).toEqual([FANS, 2 * FANS]);
});

describe.skipIf(HAS_POSTGRES)("the scrub's rewrite of the addresses", () => {
  const schemaOf = async (db: Db) =>
    (await sql`select type, name, tbl_name from sqlite_master order by name`.execute(db)).rows;

  test('keeps the writes that are made meanwhile, and the schema', async () => {
    const { db } = await startTestServer();
    const ids = await addUsers(db, 1500);
    const row = (userId: string, email = `${userId}@example.org`) => ({
      userId,
      email,
      passwordHash: '',
    });
    const expected = new Map(ids.slice(0, 1200).map((id) => [id, row(id)]));
    await db
      .insertInto('credentials')
      .values([...expected.values()])
      .execute();
    const schema = await schemaOf(db);

    let isRewritten = false;
    const rewriting = rewriteCredentials(db).finally(() => (isRewritten = true));
    let rounds = 0;
    for (; !isRewritten && rounds < 300; rounds += 1) {
      const [gone, changed, added] = [0, 600, 1200].map((from) => ids[from + rounds]!) as [
        string,
        string,
        string,
      ];
      await db.transaction().execute(async (trx) => {
        await trx.deleteFrom('credentials').where('userId', '=', gone).execute();
        await trx
          .updateTable('credentials')
          .set({ email: changed })
          .where('userId', '=', changed)
          .execute();
        await trx.insertInto('credentials').values(row(added)).execute();
      });
      expected.set(changed, row(changed, changed)).set(added, row(added)).delete(gone);
    }
    await rewriting;

    expect(rounds).toBeGreaterThan(5);
    const rows = await db
      .selectFrom('credentials')
      .select(['userId', 'email', 'passwordHash'])
      .execute();
    expect(new Map(rows.map((one) => [one.userId, one]))).toEqual(expected);
    expect(await schemaOf(db)).toEqual(schema);
  });

  test('clears what an interrupted one left', async () => {
    const { db } = await startTestServer();
    const schema = await schemaOf(db);
    for (const statement of [
      'create table credentials_copy (email)',
      'create table credentials_old (email)',
      'create trigger credentials_copy_delete after delete on credentials begin delete from credentials_copy; end',
    ])
      await sql.raw(statement).execute(db);
    await rewriteCredentials(db);
    expect(await schemaOf(db)).toEqual(schema);
  });
});
