import { reportEndpoints } from '@pet-friends/contracts/reports';
import { useQuery } from '@tanstack/react-query';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import { callApi } from '@/lib/api/call-api';

// What screens outside the desk need. The rest is apart, so that it loads only with the desk.

/** Nothing under this key is kept on the device: the queue holds private messages. */
export const MODERATION = ['moderation'];

export function useIsModerator(): boolean {
  return useOwnProfile().data?.role === 'moderator';
}

export function useOpenReportCount(): number | undefined {
  return useQuery({
    queryKey: [...MODERATION, 'count'],
    queryFn: ({ signal }) => callApi(reportEndpoints.countOpen, { signal }),
    staleTime: 0,
  }).data?.total;
}
