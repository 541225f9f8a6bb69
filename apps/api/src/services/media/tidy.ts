import { DAY_MS } from '@pet-friends/core/time';
import type { Context } from '@/services/context';
import { purgeDeletedMedia } from './purge';

const UNUSED_LIFE_MS = 7 * DAY_MS;

export async function tidyMedia(context: Context): Promise<void> {
  await context.db
    .updateTable('media')
    .set({ state: 'deleted' })
    .where('state', '=', 'unused')
    .where('createdAt', '<', context.now() - UNUSED_LIFE_MS)
    .execute();
  await purgeDeletedMedia(context);
}
