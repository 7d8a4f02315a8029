import { createContext } from 'react';

export interface SyncTaskState {
  /** The latest failure. The task retries by itself, so show it only in place of missing content. */
  error: unknown;
  restart: () => void;
}

export const WorkspaceSyncContext = createContext<SyncTaskState | null>(null);
