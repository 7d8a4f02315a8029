import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Attachment } from '@/domain/models/attachment';
import type { Direction } from '@/domain/models/common';
import { cleanFileName } from '@/domain/rules/fileNames';
import { useFileActions } from '@/hooks/attachments/useFileActions';
import { useColors } from '@/hooks/useColors';
import { formatFileSize } from '@/lib/formatFiles';

import { FILE_KIND_ICONS } from './fileAppearance';
import { BUBBLE_COLORS } from '../conversation/Bubble';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const FRAME_CLASS_NAMES = {
  inbound: 'border-border',
  outbound: 'border-transparent bg-panel-highlight',
};

interface FileChipProps {
  attachment: Attachment;
  direction: Direction;
  /** A second line. A file that is not ready names its state there. */
  hint?: string;
  /** Makes a tap offer other apps, for a format that the system itself cannot open. */
  prefersSharing?: boolean;
}

/** A tap opens the file, and a long press shares it. */
export function FileChip({
  attachment,
  direction,
  hint,
  prefersSharing,
}: FileChipProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { openFile, shareFile, isPending, downloadedBytes } = useFileActions(attachment);
  const { kind, state, sizeBytes } = attachment;
  const { text: textColor, muted: mutedColor } = BUBBLE_COLORS[direction];
  const hintText = state === 'ready' ? hint : t(`attachments.state.${state}`);
  const handlePress = prefersSharing ? shareFile : openFile;
  const sizes = [downloadedBytes, sizeBytes].filter((size) => size !== null);
  const className = `min-h-touch max-w-full justify-center gap-0.5 self-start rounded-field border px-2.5 py-2 ${FRAME_CLASS_NAMES[direction]}`;

  const content = (
    <>
      <View className="flex-row items-center gap-1.5">
        <View className="size-5 items-center justify-center">
          {isPending || state === 'downloading' ? (
            <ActivityIndicator color={colors[mutedColor]} />
          ) : (
            <Icon icon={FILE_KIND_ICONS[kind]} size={17} color={textColor} />
          )}
        </View>
        <Text
          variant="control"
          color={textColor}
          numberOfLines={1}
          ellipsizeMode="middle"
          className="shrink"
        >
          {cleanFileName(attachment.fileName)}
        </Text>
        <Text variant="caption" color={mutedColor} className="shrink-0">
          {sizes.map(formatFileSize).join(' / ')}
        </Text>
      </View>
      {hintText !== undefined && (
        <Text variant="caption" color={mutedColor}>
          {hintText}
        </Text>
      )}
    </>
  );

  if (state !== 'ready') {
    return (
      <View accessible className={className}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-busy={isPending}
      accessibilityActions={[{ name: 'share', label: t('attachments.share') }]}
      onAccessibilityAction={shareFile}
      onPress={isPending ? undefined : handlePress}
      onLongPress={isPending ? undefined : shareFile}
      className={className}
    >
      {content}
    </Touchable>
  );
}
