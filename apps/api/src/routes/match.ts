import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';

export function matchRoutes(_bind: Bind, _context: Context): void {}
