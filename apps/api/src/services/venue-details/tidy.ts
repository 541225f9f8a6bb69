import type { Context } from '@/services/context';

export async function tidyVenueFacts(_context: Context): Promise<void> {}
