import { StatusBar } from 'expo-status-bar';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Attachment } from '@/domain/models/attachment';
import { useAttachmentFile } from '@/hooks/attachments/useAttachmentFile';
import { useFileActions } from '@/hooks/attachments/useFileActions';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useColors } from '@/hooks/useColors';
import { closeImageViewer } from '@/stores/attachmentStore';

import { ZoomableImage } from './ZoomableImage';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { SafeArea } from '../ui/SafeArea';
import { Text } from '../ui/Text';

/** Shows the thumbnail at once, and the original as soon as it is on the device. */
export function ImageViewer({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const thumbnail = useAttachmentFile(attachment, 'thumbnail');
  const { uri, failure, retryLoad } = useAttachmentFile(attachment, 'original');
  const { shareFile, isPending } = useFileActions(attachment);
  useAndroidBackButton(true, closeImageViewer);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('attachments.photo')}
      onAccessibilityEscape={closeImageViewer}
      className="absolute inset-0"
    >
      <SafeArea className="bg-viewer">
        <StatusBar style="light" />
        <View className="flex-row items-center gap-2 px-3 py-2">
          <IconButton
            variant="panel"
            icon={X}
            label={t('common.close')}
            onPress={closeImageViewer}
          />
          <Text
            weight="medium"
            color="on-panel"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="flex-1"
          >
            {attachment.fileName}
          </Text>
          {uri === null && failure === null && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors['on-panel']} />
          )}
          <IconButton
            variant="panel"
            icon={Share}
            label={t('attachments.share')}
            disabled={uri === null || isPending}
            onPress={shareFile}
          />
        </View>
        <ZoomableImage attachment={attachment} uri={uri ?? thumbnail.uri} />
        {failure !== null && (
          <View
            className="absolute w-full max-w-readable self-center px-4"
            style={{ bottom: bottom + 16 }}
          >
            <Banner
              message={t(`attachments.originalFailure.${failure}`)}
              action={
                failure === 'error' ? { label: t('common.retry'), onPress: retryLoad } : undefined
              }
            />
          </View>
        )}
      </SafeArea>
    </View>
  );
}
