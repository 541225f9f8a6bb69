import { DAY_MS, SECOND_MS } from '@pet-friends/core/time';
import { QueryClient } from '@tanstack/react-query';
import { failedWith } from '@/lib/failure';
import { onForgetMember } from '@/lib/storage/forget-member';

declare module '@tanstack/react-query' {
  interface Register {
    /** `keepOffline` writes a query's data to the device, to be shown on a cold start. */
    queryMeta: { keepOffline?: boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A call always goes out and can fail, so a screen never spins while offline.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 10 * SECOND_MS,
      gcTime: DAY_MS,
      retry: (failures, error) => failures < 1 && failedWith(error, 'internal', 'unavailable'),
    },
    // No mutation outlives its screen: its variables can hold an address or a password.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

onForgetMember(() => queryClient.clear());
