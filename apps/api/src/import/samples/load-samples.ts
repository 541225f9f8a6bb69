import type { Db } from '@/db/database';

export async function loadSamplePlaces(_db: Db, _now: number): Promise<void> {}
