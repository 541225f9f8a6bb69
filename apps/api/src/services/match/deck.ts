import type { CardQuery, Deck, MatchCard } from '@pet-friends/contracts/match';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '@/db/database';
import { isPostgres } from '@/db/dialect';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { cutPage, readCursor } from '@/services/cursors';
import { allowanceLeft } from '@/services/usage/allowance';
import { toCard, type CandidateRow } from './candidates';
import { awaitingIn, type Viewer } from './deck-marks';
import { requireOwnDogInMatch } from './own-dog';
import { inRing, ringsWithin } from './rings';
import { readMatchArea } from './whereabouts';

/** A cursor names a dog, never its position. If that dog has gone, its band starts again. */
async function afterDog(db: Db, dogId: string): Promise<RawBuilder<unknown> | undefined> {
  const last = await db
    .selectFrom('deckEntries')
    .selectAll()
    .where('dogId', '=', dogId)
    .executeTakeFirst();
  return (
    last &&
    sql`(entry.lat, entry.lon, entry.arrival, entry.dog_id)
      > (${last.lat}, ${last.lon}, ${last.arrival}, ${dogId})`
  );
}

/** The first dogs of a ring that await an answer, cell by cell. */
async function readRing(
  db: Db,
  viewer: Viewer,
  isInRing: RawBuilder<SqlBool>,
  after: RawBuilder<unknown> | undefined,
  limit: number,
): Promise<CandidateRow[]> {
  const awaiting = awaitingIn(viewer, 'dogId', limit, after);
  // SQLite has no lateral join, and PostgreSQL would run the subquery again for every entry.
  const join = isPostgres(db)
    ? sql`cross join lateral ${awaiting} as next join deck_entries as shown using (dog_id)`
    : sql`cross join deck_entries as shown on shown.dog_id in ${awaiting}`;
  const { rows } = await sql<CandidateRow>`
    select dogs.*, users.username from (
      select shown.* from deck_cells as cell ${join} where ${isInRing}
      order by cell.lat, cell.lon, shown.arrival, shown.dog_id limit ${limit}
    ) as page
    join dogs on dogs.id = page.dog_id join users on users.id = dogs.owner_id
    order by page.lat, page.lon, page.arrival, page.dog_id`.execute(db);
  return rows;
}

export async function readDeck(
  { db, now }: Context,
  caller: Caller,
  { dogId, limit, cursor }: CardQuery,
): Promise<Deck> {
  const [fromBand = 0, lastDogId = ''] = readCursor(cursor) ?? [];
  await requireOwnDogInMatch(db, caller, dogId);
  const likesLeft = await allowanceLeft(db, caller, 'likes', now());
  const { centre, radiusM } = await readMatchArea(db, caller.id);
  if (!centre) return { dogs: [], nextCursor: null, likesLeft };

  const viewer = { memberId: caller.id, dogId, now: now() };
  const cards: MatchCard[] = [];
  for (const ring of ringsWithin(radiusM).filter(({ band }) => band >= fromBand)) {
    if (cards.length > limit) break;
    const after = ring.band === fromBand ? await afterDog(db, lastDogId) : undefined;
    const rows = await readRing(db, viewer, inRing(centre, ring), after, limit + 1 - cards.length);
    cards.push(...rows.map((row) => toCard(row, ring.band)));
  }
  const { rows, nextCursor } = cutPage(cards, limit, (card) => [card.withinM ?? 0, card.id]);
  return { dogs: rows, nextCursor, likesLeft };
}
