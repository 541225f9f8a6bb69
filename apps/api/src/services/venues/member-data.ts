import type { venueRecords } from '@pet-friends/contracts/venues';
import { toIso } from '@pet-friends/core/time';
import type { z } from 'zod';
import { ownRows, type ErasureBatch } from '@/services/account/erasure';
import type { MemberData } from '@/services/account/member-data';
import { toOwnRating } from './ratings';
import { recountVenues } from './recount';

const CONTRIBUTIONS = ['venueVoices', 'venueRatings', 'venuePhotos'] as const;
const VENUES_AT_ONCE = 5;

function withdrawing(table: (typeof CONTRIBUTIONS)[number]): ErasureBatch {
  return async (trx, userId) => {
    const venues = trx.selectFrom(table).select('venueId').where('userId', '=', userId);
    const erased = await trx
      .deleteFrom(table)
      .where('userId', '=', userId)
      .where('venueId', 'in', venues.limit(VENUES_AT_ONCE))
      .returning('venueId')
      .execute();
    await recountVenues(trx, erased);
    return erased.length;
  };
}

export const venueData: MemberData<z.output<typeof venueRecords>> = {
  tables: ['savedVenues', ...CONTRIBUTIONS],
  async export({ db }, id) {
    const [saved, voices, ratings, photos] = await Promise.all([
      db.selectFrom('savedVenues').selectAll().where('userId', '=', id).execute(),
      db.selectFrom('venueVoices').selectAll().where('userId', '=', id).execute(),
      db.selectFrom('venueRatings').selectAll().where('userId', '=', id).execute(),
      db.selectFrom('venuePhotos').selectAll().where('userId', '=', id).execute(),
    ]);
    return {
      savedVenues: saved.map((row) => ({ ...row, createdAt: toIso(row.createdAt) })),
      venueFacts: voices.map((row) => ({ ...row, saidAt: toIso(row.saidAt) })),
      venueRatings: ratings.map((row) => ({ venueId: row.venueId, ...toOwnRating(row) })),
      venuePhotos: photos.map((row) => ({ ...row, createdAt: toIso(row.createdAt) })),
    };
  },
  batches: [ownRows(['savedVenues', 'userId', 'venueId']), ...CONTRIBUTIONS.map(withdrawing)],
};
