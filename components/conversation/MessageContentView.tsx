import { openURL } from 'expo-linking';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { MessageContent } from '@/domain/models/message';
import { useCopyText } from '@/hooks/useCopyText';
import { showErrorToast } from '@/stores/toastStore';

import { BubbleLabel } from './BubbleLabel';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** The card covers the bubble's padding, and fits the widest bubble of a 320-point screen. */
const CARD_CLASS_NAME = '-mx-3.5 -my-2 w-[250px]';

/** Opens the phone's own maps app. */
function openMap(coordinates: string): void {
  const url =
    Platform.OS === 'ios' ? `maps:?q=${coordinates}` : `geo:${coordinates}?q=${coordinates}`;
  openURL(url).catch(showErrorToast);
}

/** A location, contact cards, or the line that stands for content which cannot be shown. */
export function MessageContentView({ content }: { content: MessageContent }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();

  switch (content.type) {
    case 'notice':
      return (
        <BubbleLabel
          kind="inbound"
          icon={Info}
          label={t(`conversation.notice.${content.noticeType}`)}
        />
      );
    case 'location':
      return (
        <View className={CARD_CLASS_NAME}>
          <ListRow
            hasChevron
            icon={MapPin}
            title={content.name ?? t('inbox.preview.location')}
            subtitle={
              content.address ?? `${content.latitude.toFixed(5)}, ${content.longitude.toFixed(5)}`
            }
            onPress={() => openMap(`${content.latitude},${content.longitude}`)}
          />
        </View>
      );
    case 'contact_card':
      return (
        <View className={CARD_CLASS_NAME}>
          {content.cards.map(({ name, phones, emails }, index) => (
            <ListRow
              key={index}
              icon={UserRound}
              title={name || t('inbox.preview.contact_card')}
              subtitle={[...phones, ...emails].join(', ')}
              trailing={<Icon icon={Copy} size={18} color="muted" />}
              onPress={() => copyText([name, ...phones, ...emails].join('\n'))}
            />
          ))}
        </View>
      );
  }
}
