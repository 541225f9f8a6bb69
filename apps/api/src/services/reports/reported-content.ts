import type { Report, ReportedContent } from '@pet-friends/contracts/reports';
import type { Db } from '@/db/database';
import { isStanding } from '@/services/feed/visibility';
import { readTips, readVenuePhotos } from '@/services/venues/moderation';
import { readVenues } from '@/services/venues/read-venues';
import { standingFacts } from '@/services/venues/standing';

export type FoundContent = ReportedContent & { id: string; authorId: string | null };

type Found = Pick<FoundContent, 'id' | 'authorId'> & Partial<ReportedContent>;
type Reader = (db: Db, ids: string[]) => Promise<Found[]>;

export const NO_CONTENT: ReportedContent = {
  subject: null,
  text: '',
  mediaKeys: [],
  mediaType: 'photo',
  hidden: false,
  place: null,
};

async function withVenueNames(db: Db, rows: (Found & { venueId: string })[]): Promise<Found[]> {
  const venues = await readVenues(
    db,
    rows.map(({ venueId }) => venueId),
  );
  return rows.map(({ venueId, ...row }) => ({
    ...row,
    subject: venues.get(venueId)?.name ?? null,
  }));
}

const READERS: Record<Report['targetType'], Reader> = {
  async post(db, ids) {
    const rows = await db
      .selectFrom('posts')
      .select(['id', 'authorId', 'caption as text', 'mediaKeys', 'mediaType', 'status'])
      .where('id', 'in', ids)
      .where('status', '!=', 'removed')
      .execute();
    return rows.map(({ status, mediaKeys, ...row }) => ({
      ...row,
      mediaKeys: JSON.parse(mediaKeys) as string[],
      hidden: status === 'hidden',
    }));
  },
  comment: (db, ids) =>
    db
      .selectFrom('comments')
      .select(['id', 'authorId', 'body as text'])
      .where('id', 'in', ids)
      .where(isStanding)
      .execute(),
  async dog(db, ids) {
    const rows = await db
      .selectFrom('dogs')
      .select(['id', 'ownerId as authorId', 'name', 'breed', 'bio', 'photoKeys'])
      .where('id', 'in', ids)
      .execute();
    return rows.map(({ name, breed, bio, photoKeys, ...row }) => ({
      ...row,
      subject: `${name}, ${breed}`,
      text: bio,
      mediaKeys: JSON.parse(photoKeys) as string[],
    }));
  },
  member: (db, ids) =>
    db
      .selectFrom('users')
      .select(['id', 'id as authorId', 'username as subject'])
      .where('id', 'in', ids)
      .where('status', '!=', 'deleted')
      .execute(),
  message: (db, ids) =>
    db
      .selectFrom('messages')
      .select(['id', 'senderId as authorId', 'body as text'])
      .where('id', 'in', ids)
      .where('removed', '=', 0)
      .execute(),
  tip: async (db, ids) => withVenueNames(db, await readTips(db, ids)),
  async venue_photo(db, ids) {
    const rows = await readVenuePhotos(db, ids);
    const photos = rows.map(({ key, ...row }) => ({ ...row, mediaKeys: [key] }));
    return withVenueNames(db, photos);
  },
  async venue(db, ids) {
    return [...(await readVenues(db, ids)).values()].map((venue) => {
      const { id, name, category, lat, lon, address } = venue;
      const openingHours = venue.openingHours ?? '';
      const dogPolicy = standingFacts(venue).policy ?? 'unknown';
      const place = { name, category, lat, lon, address, openingHours, dogPolicy } as const;
      return { id, authorId: null, subject: name, place };
    });
  },
  // A suggestion is stored in its report.
  suggested_place: async () => [],
};

/** What still exists of the things with these ids, as a moderator is shown it. */
export async function readContent(
  db: Db,
  type: Report['targetType'],
  ids: string[],
): Promise<FoundContent[]> {
  return (await READERS[type](db, ids)).map((found) => ({ ...NO_CONTENT, ...found }));
}
