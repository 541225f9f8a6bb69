import { sql, type RawBuilder } from 'kysely';
import type { Trx } from '@/db/database';
import { isUnanswered } from './candidates';

// The dogs of each grid cell stand in line, in the order of their arrival, and a deck shows them
// in that order. A mark says how far a dog has answered a line, so that a deck starts there and
// does not read the thousands that a keen member has answered.

export interface Viewer {
  memberId: string;
  dogId: string;
  now: number;
}

/** A subquery: where the viewer starts in the line of `cell`. */
function markIn({ dogId }: Viewer): RawBuilder<number> {
  return sql`coalesce((select arrival from deck_marks as mark
    where mark.dog_id = ${dogId} and mark.lat = cell.lat and mark.lon = cell.lon), 0)`;
}

/**
 * A subquery: one column of the first entries of `cell` that await the viewer's answer, from the
 * mark on. Its limit makes both databases follow the line's index and stop early.
 */
export function awaitingIn(
  viewer: Viewer,
  column: 'arrival' | 'dogId',
  limit: number,
  condition: RawBuilder<unknown> = sql`true`,
): RawBuilder<unknown> {
  return sql`(select ${sql.ref(`entry.${column}`)} from deck_entries as entry
    where entry.lat = cell.lat and entry.lon = cell.lon and entry.arrival >= ${markIn(viewer)}
      and ${condition} and (
        select ${isUnanswered(viewer.memberId, viewer.dogId, viewer.now)}
        from dogs join users on users.id = dogs.owner_id where dogs.id = entry.dog_id)
    order by entry.arrival, entry.dog_id limit ${limit})`;
}

/** Moves the mark on in the line of a dog that has just been answered. */
export async function advanceMark(trx: Trx, viewer: Viewer, answeredDogId: string): Promise<void> {
  await sql`insert into deck_marks (dog_id, lat, lon, arrival)
    select ${viewer.dogId}, cell.lat, cell.lon,
      coalesce(${awaitingIn(viewer, 'arrival', 1)}, cell.arrivals + 1)
    from deck_entries as answered
    join deck_cells as cell on cell.lat = answered.lat and cell.lon = answered.lon
    where answered.dog_id = ${answeredDogId}
    on conflict (dog_id, lat, lon) do update set arrival = excluded.arrival`.execute(trx);
}

/** For a lifted block: the marks of the viewer's dogs may have passed the other's dogs. */
export async function forgetMarks(trx: Trx, viewerId: string, otherId: string): Promise<void> {
  await sql`delete from deck_marks
    where dog_id in (select id from dogs where owner_id = ${viewerId})
      and (lat, lon) in (select lat, lon from users where id = ${otherId})`.execute(trx);
}
