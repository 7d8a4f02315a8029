import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '@/domain/models/attachment';
import { loadAttachment } from '@/services/attachments/loadAttachment';
import { describeFile } from '@/services/attachments/localFiles';
import { showToast } from '@/stores/toastStore';

import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

interface FileActions {
  openFile: () => void;
  shareFile: () => void;
  isPending: boolean;
  /** Null unless bytes are arriving. */
  downloadedBytes: number | null;
}

/** Hands the file to the system, after downloading it if necessary. Unmounting ends the download. */
export function useFileActions(attachment: Attachment): FileActions {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const [downloadedBytes, setDownloadedBytes] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  const { mutate, isPending } = useMutation({
    meta: { hasInlineError: true },
    async mutationFn(action: 'openFile' | 'shareFile') {
      controller.current = new AbortController();
      const options = { signal: controller.current.signal, onProgress: setDownloadedBytes };
      const uri = await loadAttachment(services, attachment, 'original', options).finally(() =>
        setDownloadedBytes(null),
      );
      await services.files[action](uri, describeFile(attachment));
    },
    onError() {
      if (!controller.current?.signal.aborted) {
        showToast({
          tone: 'error',
          message: t(isOnline ? 'attachments.openFailed' : 'attachments.openOffline'),
        });
      }
    },
  });

  return {
    openFile: () => mutate('openFile'),
    shareFile: () => mutate('shareFile'),
    isPending,
    downloadedBytes,
  };
}
