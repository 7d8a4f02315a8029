import type { Subscription } from '@/domain/models/workspace';
import type { SubscriptionState } from '@/services/sync/subscriptionState';

/** Returns any status. A change to `serverSubscription` becomes known at the next `recheck`. */
export class FakeSubscriptionState implements SubscriptionState {
  serverSubscription: Subscription;
  private knownSubscription: Subscription;

  constructor(subscription: Subscription) {
    this.serverSubscription = subscription;
    this.knownSubscription = subscription;
  }

  get(): Promise<Subscription> {
    return Promise.resolve(this.knownSubscription);
  }

  recheck(): Promise<Subscription> {
    this.knownSubscription = this.serverSubscription;
    return this.get();
  }
}
