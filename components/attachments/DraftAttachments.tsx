import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Attachment } from '@/domain/models/attachment';
import { formatFileSize } from '@/lib/formatFiles';

import { FILE_KIND_ICONS } from './fileAppearance';
import { ImageTile } from './ImageTile';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PREVIEW_EDGE = 72;

function FilePreview({ attachment }: { attachment: Attachment }): ReactElement {
  return (
    <View
      accessible
      className="max-w-56 flex-row items-center gap-2.5 rounded-card border border-border bg-surface pl-3 pr-6"
      style={{ height: PREVIEW_EDGE }}
    >
      <IconTile icon={FILE_KIND_ICONS[attachment.kind]} />
      <View className="shrink">
        <Text variant="control" numberOfLines={1} ellipsizeMode="middle">
          {attachment.fileName}
        </Text>
        <Text variant="caption" color="muted">
          {formatFileSize(attachment.sizeBytes ?? 0)}
        </Text>
      </View>
    </View>
  );
}

interface DraftAttachmentsProps {
  attachments: Attachment[];
  onChange: (attachments: Attachment[]) => void;
}

export function DraftAttachments({ attachments, onChange }: DraftAttachmentsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="pl-2.5"
    >
      {attachments.map((attachment) => (
        <View key={attachment.id} className="pr-2.5 pt-2.5">
          {attachment.thumbnail === null ? (
            <FilePreview attachment={attachment} />
          ) : (
            <ImageTile attachment={attachment} width={PREVIEW_EDGE} height={PREVIEW_EDGE} />
          )}
          <Touchable
            aria-label={t('attachments.remove', { fileName: attachment.fileName })}
            onPress={() => onChange(attachments.filter(({ id }) => id !== attachment.id))}
            className="absolute right-0 top-0 size-11 items-end p-1"
          >
            <View className="size-6 items-center justify-center rounded-full border-2 border-canvas bg-text">
              <Icon icon={X} size={12} color="surface" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}
