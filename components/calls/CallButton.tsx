import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Contact } from '@/domain/models/contact';
import { formatAddress } from '@/domain/rules/addresses';
import { listCallableNumbers } from '@/domain/rules/callParties';
import { useStartCall } from '@/hooks/calls/useStartCall';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface CallButtonProps {
  contact: Contact;
  /** `icon` for the conversation header, `callBack` in place of the composer. */
  variant: 'icon' | 'callBack';
}

/** Offline it looks disabled, and a press says why. */
export function CallButton({ contact, variant }: CallButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const startCall = useStartCall();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const numbers = listCallableNumbers(contact);
  const [firstNumber] = numbers;

  function callNumber(number: string): void {
    setIsSheetOpen(false);
    startCall({ contactId: contact.id, number });
  }

  if (firstNumber === undefined) {
    return null;
  }
  const handlePress =
    numbers.length > 1 && isOnline ? () => setIsSheetOpen(true) : () => callNumber(firstNumber);

  return (
    <View className={isOnline ? 'opacity-100' : 'opacity-50'}>
      {variant === 'icon' ? (
        <IconButton
          variant="tinted"
          icon={Phone}
          label={t('calls.startCall')}
          onPress={handlePress}
        />
      ) : (
        <Button icon={Phone} label={t('calls.callBack')} onPress={handlePress} />
      )}
      <Sheet
        title={t('calls.chooseNumber')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {numbers.map((number) => (
          <ListRow
            key={number}
            icon="phone"
            title={formatAddress(number)}
            onPress={() => callNumber(number)}
          />
        ))}
      </Sheet>
    </View>
  );
}
