import type { FullVenue } from '@pet-friends/contracts/venues';
import { openStatusOf } from '@/search/hours/venue-hours';
import { askedInstant } from '@/services/venue-search/queries';
import type { Context } from '@/services/context';
import { requireVenue } from '@/services/venues/read-venues';
import { readPhotoPage } from './photos';
import { prepareProfiles } from './profiles';
import { readOwnRating, readTipPage } from './ratings';
import { isSaved } from './saved';

const FIRST_TIPS = { limit: 5 };
const FIRST_PHOTOS = { limit: 20 };

export async function readFullVenue(
  context: Context,
  viewerId: string,
  askedId: string,
  askedAt: string | undefined,
): Promise<FullVenue> {
  const { db, now } = context;
  const at = askedInstant(askedAt, now());
  const venue = await requireVenue(db, askedId);
  const { id } = venue;
  const [toProfile, saved, ownRating, tipPage, photoPage] = await Promise.all([
    prepareProfiles(context, viewerId, [id], at),
    isSaved(db, viewerId, id),
    readOwnRating(db, viewerId, id),
    readTipPage(db, viewerId, id, FIRST_TIPS),
    readPhotoPage(db, viewerId, id, FIRST_PHOTOS),
  ]);
  return {
    ...toProfile(venue),
    open: venue.status === 'closed' ? { state: 'closed', until: null } : openStatusOf(venue, at),
    saved,
    ownRating,
    tips: tipPage.tips,
    tipsCursor: tipPage.nextCursor,
    photoRefs: photoPage.photos.map(({ key }) => key),
    photos: photoPage.photos,
    photosCursor: photoPage.nextCursor,
  };
}
