import { useCallback, useEffect } from 'react';

import { logError } from '@/lib/logError';
import { deleteUnusedOutgoingFiles, trimDownloadCache } from '@/services/attachments/localFiles';
import { uploadOutboxFiles } from '@/services/attachments/uploadOutboxFiles';
import type { SyncContext } from '@/services/sync/syncContext';
import { setUploadProgress } from '@/stores/attachmentStore';

import { useServices } from '../useServices';
import { useSyncTask } from '../useSyncTask';

/** Uploads queued files while online, and deletes the files that earlier runs left behind. */
export function useAttachmentSync(): void {
  const services = useServices();

  useSyncTask(
    useCallback(
      (context: SyncContext) =>
        uploadOutboxFiles({ ...services, ...context, onProgress: setUploadProgress }),
      [services],
    ),
  );

  useEffect(() => {
    deleteUnusedOutgoingFiles(services)
      .then(() => trimDownloadCache(services.files))
      .catch((error) => logError('Deleting unused files failed', error));
  }, [services]);
}
