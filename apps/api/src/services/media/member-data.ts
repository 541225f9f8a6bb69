import { open } from 'node:fs/promises';
import type { mediaRecords } from '@pet-friends/contracts/media';
import { toIso } from '@pet-friends/core/time';
import type { z } from 'zod';
import { BATCH_ROWS } from '@/db/batches';
import type { Db } from '@/db/database';
import type { MemberData } from '@/services/account/member-data';
import { everyPage } from '@/services/paging';
import { codeOf } from '@/system-error';
import { mediaPath } from './paths';

type MediaRecords = z.output<typeof mediaRecords>;

function everyFile(db: Db, memberId: string): AsyncIterable<MediaRecords['media']> {
  const files = db
    .selectFrom('media')
    .select(['key', 'type', 'createdAt'])
    .where('ownerId', '=', memberId)
    .where('state', '!=', 'deleted');
  return everyPage(files, ['createdAt', 'key'], (row) => ({
    ...row,
    createdAt: toIso(row.createdAt),
  }));
}

/** A file may have been deleted since it was listed. */
function skipIfGone(error: unknown): undefined {
  if (codeOf(error) !== 'ENOENT') throw error;
}

export const mediaData: MemberData<MediaRecords> = {
  tables: ['media'],
  export: async ({ db }, memberId) => ({ media: everyFile(db, memberId) }),
  async *files({ db, settings }, memberId) {
    for await (const page of everyFile(db, memberId)) {
      for (const { key } of page) {
        const file = await open(mediaPath(settings.dataDir, key)).catch(skipIfGone);
        if (file) yield { name: `media/${key}`, content: file.createReadStream(), compress: false };
      }
    }
  },
  batches: [
    async (trx, memberId) => {
      const kept = trx
        .selectFrom('media')
        .select('key')
        .where('ownerId', '=', memberId)
        .where('state', 'in', ['unused', 'used'])
        .limit(BATCH_ROWS);
      const deleting = trx.updateTable('media').set({ state: 'deleted' }).where('key', 'in', kept);
      return Number((await deleting.executeTakeFirst()).numUpdatedRows);
    },
  ],
};
