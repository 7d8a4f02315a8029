import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { FilePicker } from '@/hooks/attachments/useFilePicker';
import { useColors } from '@/hooks/useColors';

import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const SOURCES = [
  { source: 'library', icon: Images },
  { source: 'camera', icon: Camera },
  { source: 'documents', icon: FileText },
] as const;

export function AttachButton({ picker }: { picker: FilePicker }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {picker.isPending ? (
        <View className="size-11 items-center justify-center">
          <ActivityIndicator aria-label={t('attachments.preparing')} color={colors.muted} />
        </View>
      ) : (
        <IconButton
          variant="plain"
          icon={Paperclip}
          label={t('attachments.attach')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        title={t('attachments.attach')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`attachments.source.${source}`)}
            disabled={picker.isPending}
            onPress={() => {
              setIsSheetOpen(false);
              picker.pickFiles(source);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
