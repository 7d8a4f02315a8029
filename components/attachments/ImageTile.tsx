import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';

import type { Attachment } from '@/domain/models/attachment';
import { useAttachmentFile } from '@/hooks/attachments/useAttachmentFile';
import { useColors } from '@/hooks/useColors';
import { openImageViewer } from '@/stores/attachmentStore';

import { LOAD_FAILURE_ICONS } from './fileAppearance';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MIN_LABELED_WIDTH = 100;

interface ImageTileProps {
  attachment: Attachment;
  width: number;
  height: number;
}

/** A thumbnail that opens the viewer. Its size is the same in every state, so the list does not jump. */
export function ImageTile({ attachment, width, height }: ImageTileProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { uri, failure, retryLoad } = useAttachmentFile(attachment, 'thumbnail');
  const label = t('attachments.photoLabel', { fileName: attachment.fileName });
  const failureText = failure && t(`attachments.loadFailure.${failure}`);

  function openViewer(): void {
    Keyboard.dismiss();
    openImageViewer(attachment);
  }

  return (
    <Touchable
      aria-label={failureText === null ? label : `${label}, ${failureText}`}
      onPress={failure === null ? openViewer : retryLoad}
      className="max-w-full items-center justify-center gap-1.5 overflow-hidden rounded-card bg-accent-tint"
      style={{ width, height }}
    >
      {uri !== null && <Image source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
      {uri === null && failure === null && <ActivityIndicator color={colors.muted} />}
      {failure !== null && <Icon icon={LOAD_FAILURE_ICONS[failure]} color="muted" />}
      {failure !== null && width >= MIN_LABELED_WIDTH && (
        <Text variant="caption" color="muted" numberOfLines={3} className="px-2 text-center">
          {failureText}
        </Text>
      )}
    </Touchable>
  );
}
