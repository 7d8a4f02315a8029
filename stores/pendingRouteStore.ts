import { create } from 'zustand';

type PendingRoute = { name: 'ChannelSetup' } | { name: 'Join'; params?: { code?: string } };

/**
 * Each stage of the session has its own navigator. The next one opens with these routes above its
 * home route. Null leaves the choice to the current link.
 */
export const usePendingRouteStore = create<{ pendingRoutes: PendingRoute[] | null }>(() => ({
  pendingRoutes: null,
}));

export function setPendingRoutes(pendingRoutes: PendingRoute[] | null): void {
  usePendingRouteStore.setState({ pendingRoutes });
}
