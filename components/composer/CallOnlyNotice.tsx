import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Contact } from '@/domain/models/contact';

import { CallButton } from '../calls/CallButton';
import { Text } from '../ui/Text';

/** Takes the place of the text field for a contact without WhatsApp or e-mail. */
export function CallOnlyNotice({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="gap-2.5">
      <Text variant="control" weight="regular" color="muted" className="px-0.5">
        {t(contact.identities.length > 0 ? 'composer.callOnly' : 'composer.noAddress')}
      </Text>
      <CallButton contact={contact} variant="callBack" />
    </View>
  );
}
