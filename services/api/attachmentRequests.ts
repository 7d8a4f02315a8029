import {
  downloadAttachmentEndpoint,
  uploadAttachmentEndpoint,
} from '@/domain/callables/attachments';
import type { Attachment, AttachmentVariant } from '@/domain/models/attachment';
import { BINARY_MIME_TYPE } from '@/domain/rules/fileNames';

import type { TransferRequest } from '../device/files/filePort';
import type { Services } from '../Services';

type Backend = Pick<Services, 'auth' | 'functions'>;
type RequestTarget = Pick<TransferRequest, 'url' | 'headers'>;

async function createRequest(
  { auth, functions }: Backend,
  functionName: string,
  query: Record<string, string>,
): Promise<RequestTarget> {
  return {
    url: `${functions.getUrl(functionName)}?${new URLSearchParams(query).toString()}`,
    headers: { Authorization: `Bearer ${await auth.getIdToken()}` },
  };
}

export async function createUploadRequest(
  backend: Backend,
  { id, fileName, mimeType }: Attachment,
): Promise<RequestTarget> {
  const { url, headers } = await createRequest(backend, uploadAttachmentEndpoint.name, {
    id,
    fileName,
    mimeType,
  });
  // With the file's own type, the functions runtime would try to parse a JSON or text file.
  return { url, headers: { ...headers, 'Content-Type': BINARY_MIME_TYPE } };
}

export function createDownloadRequest(
  backend: Backend,
  id: string,
  variant: AttachmentVariant,
): Promise<RequestTarget> {
  return createRequest(backend, downloadAttachmentEndpoint.name, { id, variant });
}
