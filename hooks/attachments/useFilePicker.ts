import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/errors';
import type { Attachment } from '@/domain/models/attachment';
import { MAX_REPLY_FILE_COUNT } from '@/domain/rules/attachmentLimits';
import { formatLimitViolation } from '@/lib/formatFiles';
import { getErrorText } from '@/lib/i18n';
import { prepareAttachment } from '@/services/attachments/prepareAttachment';
import type { FileSource } from '@/services/device/files/filePort';
import { showErrorToast, showToast } from '@/stores/toastStore';

import type { ComposerState } from '../composer/useComposer';
import { useServices } from '../useServices';

export interface FilePicker {
  pickFiles: (source: FileSource) => void;
  isPending: boolean;
}

interface PickResult {
  attachments: Attachment[];
  refusalTexts: string[];
}

/** Adds picked files to the reply draft. If one is refused, the others are still added. */
export function useFilePicker({ draft, recipient, addAttachments }: ComposerState): FilePicker {
  const { t } = useTranslation();
  const { files } = useServices();

  async function pickAttachments(source: FileSource): Promise<PickResult> {
    const maxCount = MAX_REPLY_FILE_COUNT - draft.attachments.length;
    const pickedFiles = maxCount > 0 ? await files.pickFiles(source, maxCount) : [];
    const exceedsCount = maxCount <= 0 || pickedFiles.length > maxCount;
    const refusalTexts = exceedsCount ? [formatLimitViolation({ type: 'file_count' })] : [];
    const attachments: Attachment[] = [];
    // One at a time: converting a photo decodes all of its pixels.
    for (const file of pickedFiles.slice(0, maxCount)) {
      const options = { id: randomUUID(), source, channel: recipient?.channel ?? 'email' };
      try {
        attachments.push(await prepareAttachment(files, file, options));
      } catch (error) {
        refusalTexts.push(`${file.fileName}: ${getErrorText(error)}`);
      }
    }
    return { attachments, refusalTexts };
  }

  const { mutate, isPending } = useMutation({
    mutationFn: pickAttachments,
    meta: { hasInlineError: true },
    // A mutation calls the callbacks of the latest render, so text typed in the meantime is kept.
    onSuccess({ attachments, refusalTexts }) {
      if (attachments.length > 0) {
        addAttachments(attachments);
      }
      if (refusalTexts.length > 0) {
        showToast({ tone: 'error', message: refusalTexts.join('\n') });
      }
    },
    onError(error) {
      const settingsAction = {
        label: t('attachments.openSettings'),
        onPress: () => void openSettings().catch(showErrorToast),
      };
      const action = getErrorCode(error) === 'camera_denied' ? settingsAction : undefined;
      showToast({ tone: 'error', message: getErrorText(error), action });
    },
  });

  return { pickFiles: mutate, isPending };
}
