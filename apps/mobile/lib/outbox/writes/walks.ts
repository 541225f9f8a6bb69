import { memberEndpoints } from '@pet-friends/contracts/members';
import { walkEndpoints, type ListedWalk } from '@pet-friends/contracts/walks';
import { toIso } from '@pet-friends/core/time';
import { t } from 'i18next';
import { callApi } from '@/lib/api/call-api';
import { describeFailure, failedWith } from '@/lib/failure';
import type { WriteKind } from '@/lib/outbox/write-kind';
import type { FinishedWalk } from '@/lib/walks/finished-walk';
import { addToHistory, dropFromHistory } from '@/lib/walks/walk-queries';
import { showToast } from '@/stores/toast-store';

function put({ id, dogIds, stretches }: FinishedWalk, signal: AbortSignal): Promise<ListedWalk> {
  const segments = stretches.map(({ startedAt, endedAt, points }) => ({
    startedAt: toIso(startedAt),
    endedAt: toIso(endedAt),
    points,
  }));
  return callApi(walkEndpoints.save, { params: { id }, body: { dogIds, segments }, signal });
}

/** A dog that was deleted since the walk began must not cost the walk. */
function putWithLivingDogs(walk: FinishedWalk, signal: AbortSignal): Promise<ListedWalk> {
  return put(walk, signal).catch(async (error: unknown) => {
    if (!failedWith(error, 'not_found')) throw error;
    const { dogs } = await callApi(memberEndpoints.readOwn, { signal });
    const dogIds = walk.dogIds.filter((id) => dogs.some((dog) => dog.id === id));
    return put({ ...walk, dogIds }, signal);
  });
}

export const walkUpload: WriteKind<FinishedWalk> = {
  name: 'walk',
  // A long walk is a few hundred kilobytes, which no message should wait for.
  lane: 'uploads',
  keepIfRefused: true,
  async send(walk, { signal }) {
    await putWithLivingDogs(walk, signal).then(addToHistory, (error: unknown) => {
      // It arrived earlier, and has since been deleted on another device.
      if (!failedWith(error, 'conflict')) throw error;
    });
  },
  onRefused: (error) => showToast(t('walks.unsent.refused', { cause: describeFailure(error) })),
};

export const walkDeletion: WriteKind<{ id: string }> = {
  name: 'walk-deletion',
  lane: 'uploads',
  async send(params, { signal }) {
    await callApi(walkEndpoints.remove, { params, signal }).catch((error: unknown) => {
      if (!failedWith(error, 'not_found')) throw error;
    });
    dropFromHistory(params.id);
  },
};

export const walkWrites: WriteKind[] = [walkUpload, walkDeletion];
