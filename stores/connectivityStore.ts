import { create } from 'zustand';

interface ConnectivityState {
  isOnline: boolean;
  /** When the server last stopped confirming the inbox as current. Null while it is. */
  outOfDateSince: number | null;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isOnline: true,
  outOfDateSince: null,
}));

export function reportSyncStatus(isUpToDate: boolean): void {
  useConnectivityStore.setState(({ outOfDateSince }) => ({
    outOfDateSince: isUpToDate ? null : (outOfDateSince ?? Date.now()),
  }));
}
