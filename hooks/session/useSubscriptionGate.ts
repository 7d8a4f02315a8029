import { useQuery } from '@tanstack/react-query';

import type { Subscription } from '@/domain/models/workspace';
import { isSubscriptionGateOpen } from '@/domain/rules/subscriptionGate';

import { useNow } from '../useNow';
import { useServices } from '../useServices';

export const SUBSCRIPTION_QUERY_KEY = ['subscription'];

export interface SubscriptionGate {
  subscription: Subscription;
  isOpen: boolean;
}

/** Null until the last known subscription is read. The gate also closes when the end date passes. */
export function useSubscriptionGate(): SubscriptionGate | null {
  const { subscriptionState } = useServices();
  const { data: subscription } = useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: () => subscriptionState.get(),
    meta: { tables: ['documents'] },
  });
  const now = useNow(subscription?.subscriptionEndsAt);

  return subscription ? { subscription, isOpen: isSubscriptionGateOpen(subscription, now) } : null;
}
