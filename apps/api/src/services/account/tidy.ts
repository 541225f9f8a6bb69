import type { Context } from '@/services/context';

export async function tidyAccounts(_context: Context): Promise<void> {}
