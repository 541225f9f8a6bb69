import type { Entitlement } from '@pet-friends/contracts/billing';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { localBilling, type Billing, type Offer } from '@/lib/billing/billing';

export function useOffers(): Offer[] {
  return useQuery({ queryKey: ['offers'], queryFn: () => localBilling.getOffers() }).data ?? [];
}

export function useBillingAction(): UseMutationResult<
  Entitlement,
  Error,
  (billing: Billing) => Promise<Entitlement>
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (act) => act(localBilling),
    // A tier changes what many screens may show: likes left, questions left, history.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
