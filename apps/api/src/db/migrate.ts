import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import * as members from './migrations/2027-01-06-01-members';
import * as media from './migrations/2027-01-06-02-media';
import * as dogs from './migrations/2027-01-06-03-dogs';
import * as sockets from './migrations/2027-01-06-04-sockets';
import * as account from './migrations/2027-01-06-05-account';
import * as venue from './migrations/2027-01-06-06-venues';
import * as venueVisits from './migrations/2027-01-06-07-venue-details';
import * as usage from './migrations/2027-01-06-08-usage';
import * as match from './migrations/2027-01-06-09-match';
import * as chat from './migrations/2027-01-06-10-chat';
import * as feed from './migrations/2027-01-06-11-feed';
import * as report from './migrations/2027-01-06-12-reports';
import * as walk from './migrations/2027-01-06-13-walks';
import * as assistant from './migrations/2027-01-06-14-assistant';
import * as deletedMembers from './migrations/2027-01-06-15-deleted-members';
import * as dogHolders from './migrations/2027-01-06-16-dog-holders';
import * as unreadChats from './migrations/2027-01-06-17-unread-chats';
import * as venueColumns from './migrations/2027-01-06-18-venue-columns';
import * as sharedAddresses from './migrations/2027-01-06-19-shared-addresses';
import * as moderation from './migrations/2027-01-06-20-moderation';
import * as mediaSizes from './migrations/2027-01-06-21-media-sizes';
import * as deletedWalks from './migrations/2027-01-06-22-deleted-walks';
import * as deckMarks from './migrations/2027-01-06-23-deck-marks';
import * as assistantSearches from './migrations/2027-01-06-24-assistant-searches';

// A released migration is never edited: a change of format is a new one at the end.
const MIGRATIONS: Record<string, Migration> = {
  '2027-01-06-01-members': members,
  '2027-01-06-02-media': media,
  '2027-01-06-03-dogs': dogs,
  '2027-01-06-04-sockets': sockets,
  '2027-01-06-05-account': account,
  '2027-01-06-06-venues': venue,
  '2027-01-06-07-venue-details': venueVisits,
  '2027-01-06-08-usage': usage,
  '2027-01-06-09-match': match,
  '2027-01-06-10-chat': chat,
  '2027-01-06-11-feed': feed,
  '2027-01-06-12-reports': report,
  '2027-01-06-13-walks': walk,
  '2027-01-06-14-assistant': assistant,
  '2027-01-06-15-deleted-members': deletedMembers,
  '2027-01-06-16-dog-holders': dogHolders,
  '2027-01-06-17-unread-chats': unreadChats,
  '2027-01-06-18-venue-columns': venueColumns,
  '2027-01-06-19-shared-addresses': sharedAddresses,
  '2027-01-06-20-moderation': moderation,
  '2027-01-06-21-media-sizes': mediaSizes,
  '2027-01-06-22-deleted-walks': deletedWalks,
  '2027-01-06-23-deck-marks': deckMarks,
  '2027-01-06-24-assistant-searches': assistantSearches,
};

export async function migrate<T>(db: Kysely<T>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (await isFromNewerRelease(db))
    throw new Error('this database was written by a newer release: upgrade to open it');
  throw error;
}

async function isFromNewerRelease<T>(db: Kysely<T>): Promise<boolean> {
  const applied = await sql<{ name: string }>`select name from kysely_migration`
    .execute(db)
    // Without that table, the migration's own error is the one to show.
    .catch(() => undefined);
  return applied?.rows.some(({ name }) => !(name in MIGRATIONS)) ?? false;
}
