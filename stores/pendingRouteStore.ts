import { create } from 'zustand';

export type PendingRoute = { name: 'ChannelSetup' } | { name: 'Join'; params?: { code?: string } };

/** Each stage of the session has its own navigator. The next one opens with this route on top. */
export const usePendingRouteStore = create<{ pendingRoute: PendingRoute | null }>(() => ({
  pendingRoute: null,
}));

export function setPendingRoute(pendingRoute: PendingRoute | null): void {
  usePendingRouteStore.setState({ pendingRoute });
}
