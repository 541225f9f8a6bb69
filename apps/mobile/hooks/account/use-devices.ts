import { authEndpoints, type Device } from '@pet-friends/contracts/auth';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import { refresh } from '@/lib/api/refresh';

const DEVICES_KEY = ['devices'];

export function useDevices(): UseQueryResult<Device[]> {
  return useQuery({
    queryKey: DEVICES_KEY,
    queryFn: async ({ signal }) => (await callApi(authEndpoints.listDevices, { signal })).devices,
    staleTime: 0,
  });
}

/** Without an id, every device but this one. */
export async function signOutDevices(id?: string): Promise<void> {
  await (id
    ? callApi(authEndpoints.signOutDevice, { params: { id } })
    : callApi(authEndpoints.signOutOtherDevices, {}));
  await refresh(DEVICES_KEY);
}
