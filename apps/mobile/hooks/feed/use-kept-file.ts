import { skipToken, useQuery } from '@tanstack/react-query';
import { findKeptFile } from '@/lib/feed/post-files';

/** The address of a queued post's file on the device. */
export function useKeptFile(name: string | undefined): string | null {
  const { data = null } = useQuery({
    queryKey: ['kept-file', name],
    queryFn: name === undefined ? skipToken : () => findKeptFile(name),
    gcTime: 0,
  });
  return data;
}
