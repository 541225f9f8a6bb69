import { randomUUID } from 'node:crypto';
import type { Db } from '@/db/database';
import { memberIdByUsername } from './usernames';

export async function createMember(db: Db, now: number): Promise<string> {
  const id = randomUUID();
  await db.insertInto('users').values({ id, createdAt: now }).execute();
  return id;
}

export async function makeModerator(db: Db, username: string): Promise<void> {
  const id = await memberIdByUsername(db, username);
  await db.updateTable('users').set({ role: 'moderator' }).where('id', '=', id).execute();
}
