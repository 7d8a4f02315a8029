import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Contact } from '@/domain/models/contact';

import { CallButton } from '../calls/CallButton';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Takes the place of the text field for a contact without WhatsApp or e-mail. */
export function CallOnlyNotice({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="gap-2.5">
      <Text variant="control" weight="regular" color="muted" className="px-0.5">
        {t(contact.identities.length > 0 ? 'composer.callOnly' : 'composer.noAddress')}
      </Text>
      <CallButton contact={contact} variant="callBack" />
      <Button
        variant="link"
        label={t('contacts.form.editTitle')}
        onPress={() => navigation.navigate('ContactEdit', { contactId: contact.id })}
        className="-my-1.5"
      />
    </View>
  );
}
