import type { venueRecords } from '@pet-friends/contracts/venues';
import { toIso } from '@pet-friends/core/time';
import type { z } from 'zod';
import type { MemberData } from '@/services/account/member-data';
import { toOwnRating } from './ratings';
import { recountVenues } from './recount';

const CONTRIBUTIONS = ['venueVoices', 'venueRatings', 'venuePhotos'] as const;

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
  async erase(trx, id) {
    await trx.deleteFrom('savedVenues').where('userId', '=', id).execute();
    const erased = [];
    for (const table of CONTRIBUTIONS) {
      erased.push(
        await trx.deleteFrom(table).where('userId', '=', id).returning('venueId').execute(),
      );
    }
    await recountVenues(trx, erased.flat());
  },
};
