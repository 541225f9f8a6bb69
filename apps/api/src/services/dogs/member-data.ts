import type { dogRecords } from '@pet-friends/contracts/dogs';
import type { z } from 'zod';
import type { MemberData } from '@/services/account/member-data';
import { LIKE_BATCHES } from './erasure';
import { readDogRows, toPublicDog } from './read-dogs';

export const dogData: MemberData<z.output<typeof dogRecords>> = {
  tables: ['dogs'],
  async export({ db }, memberId) {
    const rows = await readDogRows(db, memberId);
    return {
      dogs: rows.map((row) => ({ ...toPublicDog(row), isMatchActive: row.isMatchActive === 1 })),
    };
  },
  batches: LIKE_BATCHES,
  async erase(trx, memberId) {
    await trx.deleteFrom('dogs').where('ownerId', '=', memberId).execute();
  },
};
