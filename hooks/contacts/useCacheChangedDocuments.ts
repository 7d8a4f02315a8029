import { useEffect, useRef } from 'react';

import type { ChangedDocuments } from '@/domain/callables/contacts';
import { logError } from '@/lib/logError';
import { refreshChangedDocuments } from '@/services/sync/refreshContacts';

import { useMember } from '../session/useMember';
import { useServices } from '../useServices';

/** Caches what a contact callable wrote. It never rejects: the listeners deliver the same documents. */
export function useCacheChangedDocuments(): (changes: ChangedDocuments) => Promise<void> {
  const { cache, documents } = useServices();
  const workspaceId = useMember().workspace.id;
  const controllerRef = useRef(new AbortController());

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, []);

  return (changes) => {
    const context = { cache, documents, signal: controllerRef.current.signal };
    return refreshChangedDocuments(context, workspaceId, changes).catch((error: unknown) =>
      logError('Caching changed contacts failed', error),
    );
  };
}
