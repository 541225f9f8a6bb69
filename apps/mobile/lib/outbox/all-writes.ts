import type { WriteKind } from './write-kind';
import { chatWrites } from './writes/chat';
import { feedWrites } from './writes/feed';
import { matchWrites } from './writes/match';
import { venueWrites } from './writes/venues';
import { walkWrites } from './writes/walks';

export const ALL_WRITES: WriteKind[] = [
  ...matchWrites,
  ...chatWrites,
  ...feedWrites,
  ...walkWrites,
  ...venueWrites,
];
