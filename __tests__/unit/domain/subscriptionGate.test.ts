import { isSubscriptionGateOpen } from '@/domain/rules/subscriptionGate';

it.each([
  ['active', 1001, true],
  ['trial', 1000, true],
  ['trial', 1001, false],
  ['past_due', 1000, true],
  ['past_due', 1001, false],
  ['canceled', 999, false],
] as const)(
  'reports %s, ending at 1000, at time %d as open: %s',
  (subscriptionStatus, now, expectedIsOpen) => {
    expect(isSubscriptionGateOpen({ subscriptionStatus, subscriptionEndsAt: 1000 }, now)).toBe(
      expectedIsOpen,
    );
  },
);
