import { mediaEndpoints } from '@pet-friends/contracts/media';
import { MINUTE_MS } from '@pet-friends/core/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from '@/lib/api/call-api';
import { showWithPass } from '@/stores/media-pass-store';

/** A pass holds for at least an hour. */
const RENEW_MS = 30 * MINUTE_MS;

/** Lets these files load wherever they are drawn, though they are hidden from other members. */
export function useMediaPass(keys: string[] | false): void {
  const { data } = useQuery({
    queryKey: ['media-pass'],
    queryFn: ({ signal }) => callApi(mediaEndpoints.pass, { signal }),
    enabled: keys !== false,
    staleTime: RENEW_MS,
    refetchInterval: RENEW_MS,
  });
  useEffect(() => {
    if (keys && data) showWithPass(keys, data.pass);
  }, [keys, data]);
}
