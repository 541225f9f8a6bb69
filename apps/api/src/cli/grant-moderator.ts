import { makeModerator } from '@/services/members/write-members';
import { withDatabase } from './with-database';

export function grantModerator(username: string): Promise<void> {
  return withDatabase(async (db) => {
    await makeModerator(db, username);
    console.log(`${username} is now a moderator.`);
  });
}
