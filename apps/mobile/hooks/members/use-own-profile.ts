import type { City } from '@pet-friends/contracts/cities';
import {
  memberEndpoints,
  type OwnProfile,
  type ProfileChanges,
} from '@pet-friends/contracts/members';
import { snapToGrid } from '@pet-friends/core/grid';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { useDevicePosition } from '@/stores/position-store';
import { useSession } from '@/stores/session-store';

const ownProfileQuery = queryOptions({
  queryKey: ['me'],
  queryFn: ({ signal }) => callApi(memberEndpoints.readOwn, { signal }),
  meta: { keepOffline: true },
});

export function useOwnProfile(): UseQueryResult<OwnProfile> {
  const enabled = useSession((session) => session.token !== null);
  return useQuery({ ...ownProfileQuery, enabled });
}

export function setOwnProfile(profile: OwnProfile): void {
  queryClient.setQueryData(ownProfileQuery.queryKey, profile);
}

/** After a write that changed the member's dogs or tier. */
export function refreshOwnProfile(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ownProfileQuery.queryKey });
}

export async function saveProfile(body: ProfileChanges): Promise<void> {
  const profile = await callApi(memberEndpoints.updateOwn, { body });
  // The member may have left while this was under way.
  if (profile.id === useSession.getState().memberId) setOwnProfile(profile);
}

/** A city alone would move the member there, though the device knows where they are. */
export function saveHomeCity(cityId: City['id']): Promise<void> {
  const { position } = useDevicePosition.getState();
  return saveProfile({ cityId, ...(position && snapToGrid(position)) });
}
