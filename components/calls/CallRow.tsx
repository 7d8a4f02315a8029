import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCustomerNumber, listCallableNumbers } from '@/domain/rules/callParties';
import { isMissedInboundCall } from '@/domain/rules/callProgress';
import type { CallTarget } from '@/hooks/calls/useStartCall';
import { formatCallTitle } from '@/lib/formatCalls';
import { formatListTime } from '@/lib/formatDates';
import { formatContactName } from '@/lib/formatNames';
import type { RecentCall } from '@/services/cache/calls';
import type { ConversationTarget } from '@/stores/inboxStore';

import { getCallAppearance } from './callAppearance';
import { Chip } from '../ui/Chip';
import { ContactAvatar } from '../ui/ContactAvatar';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const RETURNED_APPEARANCE = { icon: Check, tone: 'phone' } as const;

interface CallRowProps extends RecentCall {
  now: number;
  hasCallBackLabel: boolean;
  onOpen: (target: ConversationTarget) => void;
  onCall: (target: CallTarget) => void;
}

export const CallRow = memo(function CallRow({
  callLog,
  contact,
  hasLaterAnsweredCall,
  now,
  hasCallBackLabel,
  onOpen,
  onCall,
}: CallRowProps): ReactElement {
  const { t } = useTranslation();
  const name = formatContactName(contact);
  const isReturned = isMissedInboundCall(callLog) && hasLaterAnsweredCall;
  const needsCallBack = isMissedInboundCall(callLog) && !isReturned;
  const { icon, tone } = isReturned ? RETURNED_APPEARANCE : getCallAppearance(callLog);
  const numbers = listCallableNumbers(contact);
  // The contact may no longer have the number of that call.
  const number =
    numbers.find((candidate) => candidate === getCustomerNumber(callLog)) ?? numbers[0];

  function renderCallButton(dialedNumber: string): ReactElement {
    const label = t(`calls.list.callAction.${callLog.direction}`, { name });
    const handlePress = (): void => onCall({ contactId: contact.id, number: dialedNumber });
    return hasCallBackLabel && needsCallBack ? (
      <Chip
        isSelected
        tone="solid"
        label={t('calls.callBack')}
        accessibilityLabel={label}
        onPress={handlePress}
      />
    ) : (
      <IconButton
        variant={needsCallBack ? 'solid' : 'tinted'}
        icon={Phone}
        label={label}
        onPress={handlePress}
      />
    );
  }

  return (
    <View className="flex-row items-center gap-2 pr-3.5">
      <Touchable
        onPress={() => onOpen({ contactId: contact.id, conversationId: callLog.conversationId })}
        className="min-h-row flex-1 flex-row items-center gap-3.5 py-2.5 pl-4"
      >
        <ContactAvatar contact={contact} />
        <View className="flex-1 gap-0.5">
          <Text variant="message" weight={needsCallBack ? 'semibold' : 'medium'} numberOfLines={1}>
            {name}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon icon={icon} size={14} color={tone} />
            <Text color={tone === 'error' ? 'error' : 'muted'} numberOfLines={1} className="flex-1">
              {isReturned ? t('calls.list.returned') : formatCallTitle(callLog)}
            </Text>
          </View>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {[formatListTime(callLog.startedAt, now), callLog.summary].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      {number !== undefined && renderCallButton(number)}
      <View className="absolute bottom-0 left-[76px] right-0 h-px bg-border" />
    </View>
  );
});
