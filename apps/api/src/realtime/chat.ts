import type { Context } from '@/services/context';
import type { BindEvent } from './bind-events';

export function bindChatEvents(_bind: BindEvent, _context: Context): void {}
