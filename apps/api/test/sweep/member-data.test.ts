import { readdir } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { accountEndpoints } from '@pet-friends/contracts/account';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  acceptsDeletedMembers,
  guardNameOf,
  listMemberColumns,
} from '@/db/migrations/support/member-guards';
import { isPostgres } from '@/db/dialect';
import { writeDataJson } from '@/services/account/export/data-json';
import { MEMBER_DATA } from '@/services/account/features';
import { exportOf } from '../support/export';
import { launchTestServer, type TestServer } from '../support/test-server';
import { prepareCall, sendCall, setUpFeatures } from './calls';
import { addressesIn } from './traces';
import { createWorld, type World } from './world';

// The tables are read from the database itself, so a new one cannot be overlooked.

/** Friends' chats stay, under "Deleted user", and a moderator may still have to judge a message. */
const OUTLIVE_A_MEMBER = ['users', 'friendships', 'chats', 'messages', 'reports'];
const NAMES_A_MEMBER = /(user|member|owner|author|sender|friend|reporter|moderator)(_?[ab])?_?id$/;

let server: TestServer;
let world: World;

const toSnake = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

async function tablesThatHold(holds: (rows: string) => boolean) {
  const found = [];
  for (const { name } of await server.db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(server.db);
    if (holds(JSON.stringify(rows))) found.push(name);
  }
  return found;
}

async function tablesThatReferToMembers() {
  const tables = (await listMemberColumns(server.db)).map(({ tableName }) => tableName);
  return [...new Set(tables)].filter((table) => table !== 'erasures');
}

beforeAll(async () => {
  server = await launchTestServer();
  world = await createWorld(server);
  for (const exercise of await setUpFeatures(world)) {
    const { caller, input } = await prepareCall(world, exercise);
    const onlyAdds = 'event' in exercise || exercise.endpoint.method !== 'DELETE';
    if (onlyAdds) await sendCall(world, exercise, caller, input);
  }
});
afterAll(() => server.close());

test('every column that names a member has a foreign key to users', async () => {
  const keyed = (await listMemberColumns(server.db)).map(
    ({ tableName, columnName }) => `${tableName}.${columnName}`,
  );
  const named = (await server.db.introspection.getTables())
    .filter(({ isView }) => !isView)
    .flatMap((table) => table.columns.map(({ name }) => `${table.name}.${name}`))
    .filter((column) => NAMES_A_MEMBER.test(column));
  expect(named).toContain('dogs.owner_id');
  expect(named.filter((column) => !keyed.includes(column))).toEqual([]);
});

test('every such column refuses new rows for a deleted member', async () => {
  const listing = isPostgres(server.db)
    ? sql`select tgname as name from pg_trigger`
    : sql`select name from sqlite_master`;
  const triggers = (await listing.execute(server.db)).rows.map(
    (row) => (row as { name: string }).name,
  );
  const columns = (await listMemberColumns(server.db)).filter(
    (column) => !acceptsDeletedMembers(column),
  );
  expect(columns.map(guardNameOf).filter((name) => !triggers.includes(name))).toEqual([]);
});

test('every table that refers to members belongs to the export and deletion of a feature', async () => {
  const claimed = MEMBER_DATA.flatMap(({ tables }) => tables.map(toSnake));
  expect((await tablesThatReferToMembers()).filter((table) => !claimed.includes(table))).toEqual(
    [],
  );
});

test("the sweep's set-up leaves something of the owner's in every such table", async () => {
  const filled = await tablesThatHold((rows) => rows.includes(world.owner.id));
  expect((await tablesThatReferToMembers()).filter((table) => !filled.includes(table))).toEqual([]);
});

test('the export reads every such table, and each feature has sections of its own in it', async () => {
  const queries: string[] = [];
  const db = server.db.withPlugin({
    transformQuery: ({ node }) => (queries.push(JSON.stringify(node)), node),
    transformResult: async ({ result }) => result,
  });
  const exported = await exportOf(world.owner, world.owner.password);
  await text(writeDataJson({ ...server.context, db }, world.owner.id));
  const sections = ['exportedAt', 'profile'];
  for (const feature of MEMBER_DATA) {
    sections.push(...Object.keys(await feature.export(server.context, world.owner.id)));
  }
  expect(Object.keys(exported).sort()).toEqual(sections.sort());
  const wasRead = (table: string) => queries.some((query) => query.includes(`"name":"${table}"`));
  // `chats` holds only unread counts, which follow from the exported messages, and
  // `deleted_walks` only the ids of walks that are gone.
  expect((await tablesThatReferToMembers()).filter((table) => !wasRead(table))).toEqual([
    'chats',
    'deleted_walks',
  ]);
  expect(exported.email).toBe(world.owner.email);
});

test('only the credentials table holds an address', async () => {
  expect(await tablesThatHold((rows) => addressesIn(rows, world.addresses).length > 0)).toEqual([
    'credentials',
  ]);
});

test('after deletion, nothing of the member is left in any table or among the files', async () => {
  const { id, email, password, username, dog, call } = world.owner;
  const keys = (
    await server.db.selectFrom('media').select('key').where('ownerId', '=', id).execute()
  ).map(({ key }) => key);
  await call(accountEndpoints.remove, { body: { password } });

  const naming = await tablesThatHold((rows) => [id, dog.id].some((trace) => rows.includes(trace)));
  expect(naming.filter((table) => !OUTLIVE_A_MEMBER.includes(table))).toEqual([]);
  expect(
    await tablesThatHold(
      (rows) => addressesIn(rows, [email]).length > 0 || rows.includes(`"${username}"`),
    ),
  ).toEqual([]);
  const files = (await readdir(server.dataDir, { recursive: true })).join();
  expect(keys.filter((key) => files.includes(key))).toEqual([]);
  expect(
    await server.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst(),
  ).toEqual({
    id,
    status: 'deleted',
    createdAt: expect.any(Number),
    ...{ username: null, city: null, lat: null, lon: null, timeZone: 'UTC', matchRadius: 0 },
    ...{ role: 'member', tier: 'free', tierExpiresAt: null, tierRenews: 0 },
  });
});
