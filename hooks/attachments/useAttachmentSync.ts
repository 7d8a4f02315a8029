import { useCallback, useEffect } from 'react';

import { logError } from '@/lib/logError';
import { deleteUnusedOutgoingFiles, trimDownloadCache } from '@/services/attachments/localFiles';
import { purgeDeletedDownloads } from '@/services/attachments/purgeDeletedDownloads';
import { uploadOutboxFiles } from '@/services/attachments/uploadOutboxFiles';
import type { SyncContext } from '@/services/sync/syncContext';
import { setUploadProgress } from '@/stores/attachmentStore';

import { useServices } from '../useServices';
import { useSyncTask } from '../useSyncTask';

/** Uploads queued files while online, and deletes the files of deleted contacts and of earlier runs. */
export function useAttachmentSync(): void {
  const services = useServices();

  useSyncTask(
    useCallback(
      (context: SyncContext) =>
        Promise.all([
          uploadOutboxFiles({ ...services, ...context, onProgress: setUploadProgress }),
          purgeDeletedDownloads(context, services.files),
        ]),
      [services],
    ),
  );

  useEffect(() => {
    deleteUnusedOutgoingFiles(services)
      .then(() => trimDownloadCache(services.files))
      .catch((error) => logError('Deleting unused files failed', error));
  }, [services]);
}
