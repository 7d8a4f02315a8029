import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Attachment, AttachmentVariant } from '@/domain/models/attachment';
import { loadAttachment } from '@/services/attachments/loadAttachment';

import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

export type LoadFailure = 'offline' | 'error';

export interface AttachmentFile {
  uri: string | null;
  failure: LoadFailure | null;
  retryLoad: () => void;
}

/** The file on the device. A download that failed is repeated when the connection returns. */
export function useAttachmentFile(
  attachment: Attachment,
  variant: AttachmentVariant,
): AttachmentFile {
  const services = useServices();
  const isOnline = useIsOnline();
  const { data, isError, refetch } = useQuery({
    queryKey: ['attachmentFile', attachment.id, variant],
    queryFn: ({ signal }) => loadAttachment(services, attachment, variant, { signal }),
  });

  const retryAfterError = useEffectEvent(() => {
    if (isError) {
      void refetch();
    }
  });
  useEffect(() => {
    if (isOnline) {
      retryAfterError();
    }
  }, [isOnline]);

  const failure = isOnline ? 'error' : 'offline';
  return { uri: data ?? null, failure: isError ? failure : null, retryLoad: () => void refetch() };
}
