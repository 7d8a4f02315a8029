import type { Subscription } from '../models/workspace';

/** `firestore.rules` states the same condition in `isGateOpen`. */
export function isSubscriptionGateOpen(subscription: Subscription, now: number): boolean {
  switch (subscription.subscriptionStatus) {
    case 'active':
      return true;
    case 'canceled':
      return false;
    case 'trial':
    case 'past_due':
      return now <= subscription.subscriptionEndsAt;
  }
}
