import type { ReactElement } from 'react';

import type { CallLog } from '@/domain/models/callLog';

/** A call in a conversation's timeline. */
export function CallEntry({ callLog }: { callLog: CallLog }): ReactElement | null {
  void callLog;
  return null;
}
