import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { Subscription } from '@/domain/models/workspace';

import { SUBSCRIPTION_QUERY_KEY } from '../session/useSubscriptionGate';
import { useServices } from '../useServices';

export function useRecheckSubscription(): UseMutationResult<Subscription, Error, void> {
  const { subscriptionState } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => subscriptionState.recheck(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY }),
    meta: { hasInlineError: true },
  });
}
