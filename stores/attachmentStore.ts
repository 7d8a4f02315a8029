import { create } from 'zustand';

import type { Attachment } from '@/domain/models/attachment';

interface AttachmentState {
  /** The image in the full-screen viewer. */
  viewedImage: Attachment | null;
  uploadPercentByMessageId: ReadonlyMap<string, number>;
}

export const useAttachmentStore = create<AttachmentState>(() => ({
  viewedImage: null,
  uploadPercentByMessageId: new Map(),
}));

export function openImageViewer(viewedImage: Attachment): void {
  useAttachmentStore.setState({ viewedImage });
}

export function closeImageViewer(): void {
  useAttachmentStore.setState({ viewedImage: null });
}

export function setUploadProgress(messageId: string, ratio: number | null): void {
  const uploadPercentByMessageId = new Map(useAttachmentStore.getState().uploadPercentByMessageId);
  if (ratio === null) {
    uploadPercentByMessageId.delete(messageId);
  } else {
    uploadPercentByMessageId.set(messageId, Math.floor(ratio * 100));
  }
  useAttachmentStore.setState({ uploadPercentByMessageId });
}
