import { memberEndpoints, usernameField } from '@pet-friends/contracts/members';
import { useQuery } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/use-debounced';
import { callApi } from '@/lib/api/call-api';

/** Whether a username is the part of the address before the @. Only the server knows the address. */
export function useUsernameHint(typed: string): boolean {
  const settled = useDebounced(typed, 250);
  const username = usernameField.safeParse(settled).data ?? '';
  const { data } = useQuery({
    queryKey: ['username-check', username],
    queryFn: ({ signal }) => callApi(memberEndpoints.checkUsername, { body: { username }, signal }),
    enabled: username !== '',
    gcTime: 0,
  });
  return settled === typed && data?.reveals === 'name';
}
