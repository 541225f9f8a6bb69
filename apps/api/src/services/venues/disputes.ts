import { randomUUID } from 'node:crypto';
import { DOG_FACT_VALUES, type DogFact } from '@pet-friends/core/venue-kinds';
import {
  contradicts,
  CORRECTION_HOLDS_MS,
  DOG_FACTS,
  type FactValue,
} from '@pet-friends/core/votes';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Trx } from '@/db/database';
import { membersSayNo, originOfFact } from './standing';
import type { StoredVenue } from './stored-venue';
import { votesInForce } from './tallies';

// Votes that need a moderator: those that say "no dogs", and those against a recent correction.

type Condition = RawBuilder<SqlBool>;

export function disputeMatter(venueId: string): string {
  return `votes:${venueId}`;
}

/** A query condition: the vote is on this fact, and contradicts the value. All contradict `null`. */
export function votesAgainst(fact: DogFact, value: FactValue | null): Condition {
  const choices: readonly FactValue[] = DOG_FACT_VALUES[fact];
  const against = choices.filter((choice) => value === null || contradicts(choice, value));
  return sql`(fact = ${fact} and value in (${sql.join(against)}))`;
}

function anyOf(conditions: Condition[]): Condition {
  return sql`(${sql.join([sql`false`, ...conditions], sql` or `)})`;
}

/** The vote contradicts a moderator's correction, and `when` holds for that correction's time. */
export function isAgainstCorrection(
  venue: StoredVenue,
  when: (at: number) => Condition,
): Condition {
  return anyOf(
    DOG_FACTS.flatMap((fact) => {
      const [value, { source, at }] = [venue.facts[fact], originOfFact(venue, fact)];
      if (!value || source !== 'moderator' || at === null) return [];
      return sql`${votesAgainst(fact, value)} and ${when(at)}`;
    }),
  );
}

/** `outranksVote` as a query condition. */
export function isOutranked(venue: StoredVenue): Condition {
  return isAgainstCorrection(
    venue,
    (at) => sql`said_at >= ${at} and said_at < ${at + CORRECTION_HOLDS_MS}`,
  );
}

export function isDisputing(venue: StoredVenue): Condition {
  const saysNo = membersSayNo(venue) ? [votesAgainst('policy', 'welcome')] : [];
  return anyOf([isOutranked(venue), ...saysNo]);
}

/** Keeps one report open for as long as votes on the venue need a moderator. */
export async function reportDispute(trx: Trx, venue: StoredVenue): Promise<void> {
  const matter = disputeMatter(venue.id);
  const open = { matter, status: 'open' } as const;
  const latest = await votesInForce(trx, [venue.id])
    .where(isDisputing(venue))
    .select('saidAt')
    .orderBy('saidAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest) {
    await trx
      .deleteFrom('reports')
      .where((eb) => eb.and(open))
      .execute();
    return;
  }
  const filed = await trx
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and(open))
    .executeTakeFirst();
  if (filed) return;
  await trx
    .insertInto('reports')
    .values({
      ...open,
      id: randomUUID(),
      targetType: 'venue',
      targetId: venue.id,
      venueProblem: 'dog_policy',
      reason: '',
      createdAt: latest.saidAt,
    })
    .execute();
}
