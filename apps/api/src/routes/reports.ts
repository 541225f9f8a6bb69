import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';

export function reportRoutes(_bind: Bind, _context: Context): void {}
