import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sortIdentities } from '@/domain/rules/contactOrder';
import { isSameRecipient, listRecipients } from '@/domain/rules/recipients';
import type { ComposerState } from '@/hooks/composer/useComposer';
import { formatShortDuration } from '@/lib/formatDuration';
import { formatIdentityAddress } from '@/lib/formatNames';

import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** The channel selector, the note toggle and the time that remains of the WhatsApp window. */
export function ComposerToolbar({ composer }: { composer: ComposerState }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { details, recipient, windowRemainingMs, setMode } = composer;
  const isNote = composer.draft.mode === 'note';

  return (
    <View className="flex-row items-center gap-2">
      {recipient && (
        <Chip
          hasMenu={!isNote}
          isSelected={!isNote}
          tone={recipient.channel}
          icon={recipient.channel}
          label={t(`common.channel.${recipient.channel}`)}
          accessibilityLabel={t('composer.channelLabel', {
            channel: t(`common.channel.${recipient.channel}`),
          })}
          onPress={() => (isNote ? setMode('reply') : setIsSheetOpen(true))}
        />
      )}
      {!details.isNew && (
        <Chip
          role="switch"
          isSelected={isNote}
          tone="warning"
          icon={Lock}
          label={t('composer.note')}
          onPress={() => setMode(isNote ? 'reply' : 'note')}
        />
      )}
      <Text
        variant="caption"
        color={isNote ? 'warning' : 'muted'}
        numberOfLines={2}
        className="flex-1 text-right"
      >
        {isNote && t('composer.noteHint')}
        {!isNote &&
          composer.isFreeTextAllowed &&
          windowRemainingMs !== null &&
          t('composer.windowRemaining', { duration: formatShortDuration(windowRemainingMs) })}
      </Text>
      <Sheet
        title={t('composer.channelTitle')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {listRecipients({ identities: sortIdentities(details.contact.identities) }).map(
          (option) => (
            <ListRow
              key={option.address}
              icon={option.channel}
              title={t(`common.channel.${option.channel}`)}
              subtitle={formatIdentityAddress(option.address)}
              isSelected={recipient !== null && isSameRecipient(option, recipient)}
              onPress={() => {
                setIsSheetOpen(false);
                composer.selectRecipient(option);
              }}
            />
          ),
        )}
      </Sheet>
    </View>
  );
}
