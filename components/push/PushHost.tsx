import type { ReactNode } from 'react';

import { usePushMessages } from '@/hooks/push/usePushMessages';
import { usePushRegistration } from '@/hooks/push/usePushRegistration';

/** Wraps the navigator: a parent's effects run last, so the tap that started the app can navigate. */
export function PushHost({ children }: { children: ReactNode }): ReactNode {
  usePushRegistration();
  usePushMessages();
  return children;
}
