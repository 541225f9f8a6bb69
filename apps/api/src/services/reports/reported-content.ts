import type { Report, ReportedContent } from '@pet-friends/contracts/reports';
import type { Db } from '@/db/database';
import { isStanding } from '@/services/feed/visibility';
import { readVenues } from '@/services/venues/read-venues';
import { toEditableFields } from './editable-fields';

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
  postId: null,
  venueId: null,
};

async function withVenueNames(db: Db, rows: (Found & { venueId: string })[]): Promise<Found[]> {
  const venues = await readVenues(
    db,
    rows.map(({ venueId }) => venueId),
  );
  return rows.map((row) => ({
    ...row,
    subject: venues.get(row.venueId)?.name ?? null,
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
      mediaKeys: JSON.parse(mediaKeys) as string[],
      postId: row.id,
      hidden: status === 'hidden',
      ...row,
    }));
  },
  comment: (db, ids) =>
    db
      .selectFrom('comments')
      .select(['id', 'authorId', 'postId', 'body as text'])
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
      subject: `${name}, ${breed}`,
      text: bio,
      mediaKeys: JSON.parse(photoKeys) as string[],
      ...row,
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
  async tip(db, ids) {
    const rows = await db
      .selectFrom('venueRatings')
      .select(['id', 'userId as authorId', 'venueId', 'tip as text'])
      .where('id', 'in', ids)
      .where('tip', 'is not', null)
      .$narrowType<{ text: string }>()
      .execute();
    return withVenueNames(db, rows);
  },
  async venue_photo(db, ids) {
    const rows = await db
      .selectFrom('venuePhotos')
      .select(['id', 'userId as authorId', 'venueId', 'key'])
      .where('id', 'in', ids)
      .execute();
    const photos = rows.map(({ key, ...row }) => ({ ...row, mediaKeys: [key] }));
    return withVenueNames(db, photos);
  },
  async venue(db, ids) {
    return [...(await readVenues(db, ids))].map(([id, venue]) => ({
      id,
      authorId: null,
      venueId: venue.id,
      subject: venue.name,
      place: toEditableFields(venue),
    }));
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
  return (await READERS[type](db, ids)).map((found) => Object.assign({}, NO_CONTENT, found));
}
