import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogCallForm } from '@/components/calls/LogCallForm';
import { ContactLoader } from '@/components/contacts/ContactLoader';
import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from '../navigation/stack';

export function LogCallScreen({ route }: ScreenProps<'LogCall'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('calls.logCall.title')}>
      <ContactLoader contactId={route.params.contactId}>
        {(contact) => <LogCallForm contact={contact} />}
      </ContactLoader>
    </Screen>
  );
}
