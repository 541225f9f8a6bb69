import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';

export function chatRoutes(_bind: Bind, _context: Context): void {}
