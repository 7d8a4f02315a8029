import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useComposerControls } from '@/hooks/composer/useComposerControls';
import type { OutboxRow } from '@/services/cache/outbox';
import { useAttachmentStore } from '@/stores/attachmentStore';

import { SendFailure } from './SendFailure';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The state of a reply or note that is still on the device. */
export function OutboxFooter({ outboxRow }: { outboxRow: OutboxRow }): ReactElement {
  const { t } = useTranslation();
  const composerControls = useComposerControls();
  const { item, attemptCount, refusal } = outboxRow;
  const channel = item.type === 'message' ? item.recipient.channel : null;
  const percent = useAttachmentStore((state) => state.uploadPercentByMessageId.get(item.id));

  if (refusal !== null) {
    return (
      <SendFailure error={refusal} channel={channel}>
        <Chip
          isSelected
          tone="error"
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => composerControls.current?.cancelSend(item)}
        />
      </SendFailure>
    );
  }
  return (
    <View className="flex-row items-center justify-end gap-1 px-1 pt-1">
      {channel && <Icon icon={channel} size={13} color={channel} />}
      <Text variant="label" weight="regular" color="muted">
        {percent === undefined
          ? t('conversation.messageStatus.queued')
          : t('attachments.uploading', { percent })}
      </Text>
      <Icon icon={Clock} size={13} color="muted" />
      {attemptCount === 0 && (
        <Touchable
          aria-label={t('conversation.cancelSend')}
          onPress={() => composerControls.current?.cancelSend(item)}
          className="-my-[15px] min-h-touch min-w-touch justify-center pl-2"
        >
          <Text variant="label" color="accent">
            {t('common.cancel')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
