import type { SharedVenue } from '@pet-friends/contracts/shared-venues';
import type { FullVenue, VenueProfile } from '@pet-friends/contracts/venues';
import { inSeason } from '@pet-friends/core/in-season';
import { openStatusOf } from '@/search/hours/venue-hours';
import { askedInstant } from '@/services/venue-search/queries';
import type { Context } from '@/services/context';
import { requireVenue } from '@/services/venues/read-venues';
import { readPhotoPage } from './photos';
import { toProfiles, toProfilesWithoutVotes, type ProfileWithoutVotes } from './profiles';
import { readOwnRating, readTipPage } from './ratings';
import { isSaved } from './saved';
import type { StoredVenue } from './stored-venue';

const FIRST_TIPS = { limit: 5 };
const FIRST_PHOTOS = { limit: 20 };

function openUnlessClosedDown(venue: StoredVenue, at: number): FullVenue['open'] {
  return venue.status === 'closed' ? { state: 'closed', until: null } : openStatusOf(venue, at);
}

/** For anyone with the link. It reads none of the tables that hold members' tips and photos. */
export async function readSharedVenue(
  context: Context,
  id: string,
  askedAt?: string,
): Promise<SharedVenue> {
  const at = askedInstant(askedAt, context.now());
  const venue = await requireVenue(context.db, id);
  const [profile] = await toProfilesWithoutVotes(context, [venue], at);
  return { ...inSeason(profile as ProfileWithoutVotes, at), open: openUnlessClosedDown(venue, at) };
}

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
  const [[profile], saved, ownRating, tipPage, photoPage] = await Promise.all([
    toProfiles(context, viewerId, [venue], at),
    isSaved(db, viewerId, id),
    readOwnRating(db, viewerId, id),
    readTipPage(db, viewerId, id, FIRST_TIPS),
    readPhotoPage(db, viewerId, id, FIRST_PHOTOS),
  ]);
  return {
    ...inSeason(profile as VenueProfile, at),
    open: openUnlessClosedDown(venue, at),
    saved,
    ownRating,
    tips: tipPage.tips,
    tipsCursor: tipPage.nextCursor,
    photoRefs: photoPage.photos.map(({ key }) => key),
    photos: photoPage.photos,
    photosCursor: photoPage.nextCursor,
  };
}
