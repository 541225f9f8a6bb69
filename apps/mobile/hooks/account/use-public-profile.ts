import { memberEndpoints, type PublicProfile } from '@pet-friends/contracts/members';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';

export function usePublicProfile(id: string): UseQueryResult<PublicProfile> {
  return useQuery({
    queryKey: ['member', id],
    queryFn: ({ signal }) => callApi(memberEndpoints.readPublic, { params: { id }, signal }),
    // A member who has just changed their own profile must see the change here.
    staleTime: 0,
  });
}
