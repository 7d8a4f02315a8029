import { ENTRY_STREAM_SETTINGS } from './streams';
import type { SyncStream } from './syncStream';
import { CALL_STREAM_KEY } from '../cache/calls';

export const CALL_PAGE_SIZE = 50;

/** The calls of all conversations. */
export function createCallStream(workspaceId: string): SyncStream {
  return {
    key: CALL_STREAM_KEY,
    source: { path: 'calls', isGroup: true, where: { field: 'workspaceId', equals: workspaceId } },
    pageSize: CALL_PAGE_SIZE,
    tables: ['entries'],
    ...ENTRY_STREAM_SETTINGS.calls,
  };
}
