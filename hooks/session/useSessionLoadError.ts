import { useState } from 'react';

import { AppError } from '@/domain/errors';

import { useIsOnline } from '../useIsOnline';
import { useNow } from '../useNow';

const LOAD_TIMEOUT_MS = 20_000;
const UNREACHABLE_ERROR = new AppError('no_connection', 'The agent record could not be read');

/** A Firestore listener reports no error while the server is unreachable, so this adds a timeout. */
export function useSessionLoadError(listenerError: unknown): unknown {
  const [deadline] = useState(() => Date.now() + LOAD_TIMEOUT_MS);
  const hasTimedOut = useNow(deadline) > deadline;
  const isOnline = useIsOnline();
  return listenerError ?? (hasTimedOut || !isOnline ? UNREACHABLE_ERROR : null);
}
