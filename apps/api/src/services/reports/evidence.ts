import type { Trx } from '@/db/database';
import { holdMedia, releaseMedia } from '@/services/media/uses';
import type { FoundContent } from './reported-content';

// What was reported outlasts an edit or a deletion by its author. Its files are held too, and are
// then served only to the author and to moderators.

export const EVIDENCE_HOLDER = 'evidence:';

/** A report holds the files as they were reported, and its verdict those that it removed. */
type Keeper = 'report' | 'verdict';

function holderFor(keeper: Keeper, reportId: string): string {
  return `${EVIDENCE_HOLDER}${keeper}:${reportId}`;
}

export async function keepFiles(
  trx: Trx,
  keeper: Keeper,
  reportId: string,
  { authorId, mediaKeys, mediaType }: FoundContent,
): Promise<void> {
  if (authorId === null || mediaKeys.length === 0) return;
  await holdMedia(trx, {
    holderId: holderFor(keeper, reportId),
    ownerId: authorId,
    keys: mediaKeys,
    type: mediaType,
    field: 'targetId',
  });
}

/** Call `purgeDeletedMedia` after the commit. */
export async function releaseFiles(trx: Trx, reportId: string): Promise<void> {
  await releaseMedia(trx, holderFor('report', reportId));
  await releaseMedia(trx, holderFor('verdict', reportId));
}

export function isSameContent(one: FoundContent, other: FoundContent): boolean {
  return (
    one.subject === other.subject &&
    one.text === other.text &&
    one.mediaKeys.join() === other.mediaKeys.join()
  );
}

export function evidenceOf({ evidence }: { evidence: string | null }): FoundContent | undefined {
  return evidence === null ? undefined : (JSON.parse(evidence) as FoundContent);
}
