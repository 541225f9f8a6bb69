import { randomUUID } from 'node:crypto';
import type { Db } from '@/db/database';

export async function createMember(db: Db, now: number): Promise<string> {
  const id = randomUUID();
  await db.insertInto('users').values({ id, createdAt: now }).execute();
  return id;
}
