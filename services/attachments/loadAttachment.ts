import type { Attachment, AttachmentVariant } from '@/domain/models/attachment';

import { getDownloadLocation, getOutgoingLocation, trimDownloadCache } from './localFiles';
import { createDownloadRequest } from '../api/attachmentRequests';
import type { TransferRequest } from '../device/files/filePort';
import type { Services } from '../Services';

/** Returns the URI of the file on the device, and downloads it only if it is not there. */
export async function loadAttachment(
  services: Pick<Services, 'auth' | 'functions' | 'files'>,
  attachment: Attachment,
  variant: AttachmentVariant,
  options: Pick<TransferRequest, 'signal' | 'onProgress'>,
): Promise<string> {
  const { files } = services;
  const location = getDownloadLocation(attachment, variant);
  const localUri =
    (await files.findFile(getOutgoingLocation(attachment))) ?? (await files.findFile(location));
  if (localUri !== null) {
    return localUri;
  }
  const request = await createDownloadRequest(services, attachment.id, variant);
  const uri = await files.downloadFile({ ...request, ...options }, location);
  // Thumbnails arrive while the list scrolls, and are small enough to wait for the next trim.
  if (variant === 'original') {
    await trimDownloadCache(files);
  }
  return uri;
}
