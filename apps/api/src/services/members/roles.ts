import type { Db } from '@/db/database';
import { memberIdByUsername } from './usernames';

export async function makeModerator(db: Db, username: string): Promise<void> {
  const id = await memberIdByUsername(db, username);
  await db.updateTable('users').set({ role: 'moderator' }).where('id', '=', id).execute();
}
