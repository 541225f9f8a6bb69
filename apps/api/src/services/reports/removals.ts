import type { Notice } from '@pet-friends/contracts/notices';
import type { Report } from '@pet-friends/contracts/reports';
import type { Selectable } from 'kysely';
import type { Tables } from '@/db/schema';
import { setMessageRemoved } from '@/services/chat/moderation';
import { eraseDog } from '@/services/dogs/write-dogs';
import { announceFeedChange, announcePostChange } from '@/services/feed/announce';
import { removeComment, restoreComment } from '@/services/feed/write-comments';
import { changePostStatus } from '@/services/feed/write-posts';
import { holderOf, holdMedia } from '@/services/media/uses';
import { removeVenuePhoto } from '@/services/venues/photos';
import { recountVenues } from '@/services/venues/recount';
import { keepFiles } from './evidence';
import type { Moderation } from './moderate';
import { tellAuthor } from './notices';
import { readContent, type FoundContent } from './reported-content';

type RemovableType = Notice['targetType'];

/** What a verdict took away, with all that it takes to bring it back. */
export interface Removed {
  type: RemovableType;
  content: FoundContent;
  dog?: Selectable<Tables['dogs']>;
  photo?: Selectable<Tables['venuePhotos']>;
}

interface Remover {
  remove(moderation: Moderation, content: FoundContent): Promise<Partial<Removed> | void>;
  restore(moderation: Moderation, removed: Removed): Promise<void>;
}

function tellWatchers({ afterwards }: Moderation, { postId }: FoundContent): void {
  if (postId) afterwards((context) => announcePostChange(context, postId));
}

async function markMessage(moderation: Moderation, id: string, isRemoved: boolean): Promise<void> {
  const announce = await setMessageRemoved(moderation.trx, id, isRemoved);
  moderation.afterwards(({ live }) => announce(live));
}

const REMOVERS: Record<RemovableType, Remover> = {
  // The post keeps its likes, comments and files until the verdict is final.
  post: {
    async remove({ trx, afterwards }, { id }) {
      await changePostStatus(trx, id, ['published', 'hidden'], 'removed');
      afterwards((context) => announceFeedChange(context, { goneId: id }));
    },
    async restore({ trx, afterwards }, { content }) {
      await changePostStatus(trx, content.id, ['removed'], 'published');
      afterwards(announceFeedChange);
    },
  },
  comment: {
    async remove(moderation, content) {
      await removeComment(moderation.trx, content.id);
      tellWatchers(moderation, content);
    },
    async restore(moderation, { content }) {
      await restoreComment(moderation.trx, content.id, content.text);
      tellWatchers(moderation, content);
    },
  },
  dog: {
    async remove({ trx }, { id }) {
      const dog = await trx.selectFrom('dogs').selectAll().where('id', '=', id).executeTakeFirst();
      await eraseDog(trx, id);
      return { dog };
    },
    async restore({ trx }, { dog, content }) {
      if (!dog) return;
      const { numInsertedOrUpdatedRows } = await trx
        .insertInto('dogs')
        .values(dog)
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
      if (!numInsertedOrUpdatedRows) return;
      const files = { ownerId: dog.ownerId, keys: content.mediaKeys, field: 'id' };
      await holdMedia(trx, { ...files, holderId: holderOf('dog', dog.id), type: 'photo' });
    },
  },
  message: {
    remove: (moderation, { id }) => markMessage(moderation, id, true),
    restore: (moderation, { content }) => markMessage(moderation, content.id, false),
  },
  // The stars stay, and so does a tip that the member has written since.
  tip: {
    async remove({ trx }, { id }) {
      await trx.updateTable('venueRatings').set({ tip: null }).where('id', '=', id).execute();
    },
    async restore({ trx }, { content }) {
      await trx
        .updateTable('venueRatings')
        .set({ tip: content.text })
        .where((eb) => eb.and({ id: content.id, tip: null }))
        .execute();
    },
  },
  venue_photo: {
    remove: async ({ trx }, { id }) => ({ photo: await removeVenuePhoto(trx, id) }),
    async restore({ trx }, { photo }) {
      if (!photo) return;
      const restored = await trx
        .insertInto('venuePhotos')
        .values(photo)
        .onConflict((conflict) => conflict.doNothing())
        .returning('venueId')
        .execute();
      if (restored.length === 0) return;
      const files = { ownerId: photo.userId, keys: [photo.key], field: 'id' };
      await holdMedia(trx, { ...files, holderId: photo.id, type: 'photo' });
      await recountVenues(trx, restored);
    },
  },
};

export function isRemovable(type: Report['targetType']): type is RemovableType {
  return type in REMOVERS;
}

/** Undefined where its author has deleted it already. */
export async function removeContent(
  moderation: Moderation,
  reportId: string,
  type: RemovableType,
  id: string,
): Promise<Removed | undefined> {
  const [content] = await readContent(moderation.trx, type, [id]);
  if (!content) return undefined;
  await keepFiles(moderation.trx, 'verdict', reportId, content);
  const kept = await REMOVERS[type].remove(moderation, content);
  await tellAuthor(moderation, type, content, 'removed');
  return { type, content, ...kept };
}

export async function restoreContent(moderation: Moderation, removed: Removed): Promise<void> {
  await REMOVERS[removed.type].restore(moderation, removed);
  for (const content of await readContent(moderation.trx, removed.type, [removed.content.id])) {
    await tellAuthor(moderation, removed.type, content, 'restored');
  }
}
