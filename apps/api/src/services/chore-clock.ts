import { DAY_MS } from '@pet-friends/core/time';
import type { Db } from '@/db/database';
import type { Context } from './context';

const LARGEST_BELIEVED_JUMP_MS = 14 * DAY_MS;
const DOUBT_MS = DAY_MS;

interface Reading {
  at: number;
  /** After a jump: the earliest time that may be right, and how long the server must yet run. */
  doubt?: { heldAt: number; leftMs: number };
}

async function readLast(db: Db): Promise<Reading | undefined> {
  const stored = await db
    .selectFrom('serverValues')
    .select('value')
    .where('name', '=', 'choreClock')
    .executeTakeFirst();
  if (stored) return JSON.parse(stored.value) as Reading;
  const { at } = await db
    .selectFrom('users')
    .select(({ fn }) => fn.max<number | null>('createdAt').as('at'))
    .executeTakeFirstOrThrow();
  return at === null ? undefined : { at };
}

function nextReading(last: Reading | undefined, at: number, ranMs: number): Reading {
  if (!last) return { at };
  if (Math.abs(at - last.at) > LARGEST_BELIEVED_JUMP_MS)
    return { at, doubt: { heldAt: Math.min(last.doubt?.heldAt ?? last.at, at), leftMs: DOUBT_MS } };
  if (!last.doubt || last.doubt.leftMs <= ranMs) return { at };
  return { at, doubt: { ...last.doubt, leftMs: last.doubt.leftMs - ranMs } };
}

/**
 * The time by which chores judge what is old. When the clock has jumped, this stays behind until
 * the server has run for a day, so that a clock that is wrong for one start deletes nothing.
 */
export async function readChoreClock({ db, now, log }: Context, ranMs: number): Promise<number> {
  const reading = nextReading(await readLast(db), now(), ranMs);
  const value = JSON.stringify(reading);
  await db
    .insertInto('serverValues')
    .values({ name: 'choreClock', value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
  if (reading.doubt) log.warn('The clock has jumped: nothing is deleted for its age for a day');
  return reading.doubt?.heldAt ?? reading.at;
}
