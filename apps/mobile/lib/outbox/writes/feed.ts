import type { WriteKind } from '@/lib/outbox/write-kind';

export const feedWrites: WriteKind[] = [];
