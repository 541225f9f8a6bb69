import type { MediaType } from '@pet-friends/contracts/media';
import type { Generated } from 'kysely';

export interface MediaTables {
  media: {
    key: string;
    ownerId: string;
    type: MediaType;
    /** Width over height, as it is shown. */
    aspectRatio: Generated<number>;
    /** With its smaller copies. Null for an earlier release's file, until a chore has measured it. */
    bytes: number | null;
    /** A `deleted` file is no longer served, and waits to be taken off the disk. */
    state: 'unused' | 'used' | 'deleted';
    createdAt: number;
  };
  /** The holder is whatever shows the file: a dog, a post, a venue photo. */
  mediaUses: { holderId: string; key: string };
}
