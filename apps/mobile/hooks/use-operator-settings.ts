import type { OutputOf } from '@pet-friends/contracts/declare';
import { systemEndpoints } from '@pet-friends/contracts/system';
import { HOUR_MS } from '@pet-friends/core/time';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import { useSession } from '@/stores/session-store';

/** What the operator has set. It is empty until the server has first answered a member. */
export function useOperatorSettings(): Partial<OutputOf<typeof systemEndpoints.appSettings>> {
  const isSignedIn = useSession(({ token }) => token !== null);
  const { data } = useQuery({
    queryKey: ['settings'],
    queryFn: ({ signal }) => callApi(systemEndpoints.appSettings, { signal }),
    enabled: isSignedIn,
    staleTime: HOUR_MS,
    meta: { keepOffline: true },
  });
  return data ?? {};
}
