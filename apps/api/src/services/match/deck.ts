import type { CardQuery, Deck, MatchCard } from '@pet-friends/contracts/match';
import { sql } from 'kysely';
import type { Db } from '@/db/database';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { cutPage, readCursor } from '@/services/paging';
import { allowanceLeft } from '@/services/usage/allowance';
import { toCard, unansweredFor, type Candidates } from './candidates';
import { requireOwnDogInMatch } from './own-dog';
import { inRing, ringsWithin } from './rings';
import { readMatchArea } from './whereabouts';

/** The order of the position index, so that a crowded band is read only as far as the page goes. */
const WITHIN_A_BAND = sql`users.lat, users.lon, users.id, dogs.id`;

/** A cursor names a dog, never its position. If that dog has gone, its band starts again. */
async function afterDog(db: Db, candidates: Candidates, dogId: string): Promise<Candidates> {
  const last = await db
    .selectFrom('dogs')
    .innerJoin('users', 'users.id', 'dogs.ownerId')
    .select(['lat', 'lon', 'ownerId'])
    .where('dogs.id', '=', dogId)
    .executeTakeFirst();
  if (!last) return candidates;
  return candidates
    .where('users.lat', '>=', last.lat)
    .where(
      sql<boolean>`(${WITHIN_A_BAND}) > (${last.lat}, ${last.lon}, ${last.ownerId}, ${dogId})`,
    );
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

  const unanswered = unansweredFor(db, caller.id, dogId, now());
  const cards: MatchCard[] = [];
  for (const ring of ringsWithin(radiusM).filter(({ band }) => band >= fromBand)) {
    if (cards.length > limit) break;
    const rest = ring.band === fromBand ? await afterDog(db, unanswered, lastDogId) : unanswered;
    const rows = await rest
      .where(inRing(centre, ring))
      .orderBy(WITHIN_A_BAND)
      .limit(limit + 1 - cards.length)
      .execute();
    cards.push(...rows.map((row) => toCard(row, ring.band)));
  }
  const { rows, nextCursor } = cutPage(cards, limit, (card) => [card.withinM ?? 0, card.id]);
  return { dogs: rows, nextCursor, likesLeft };
}
