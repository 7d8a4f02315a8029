import AtSign from 'lucide-react-native/icons/at-sign';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmailForm } from '@/hooks/emailSetup/emailSetupForm';

import { FormStep } from './FormStep';
import { FormTextField } from '../ui/FormTextField';
import { EMAIL_INPUT_PROPS } from '../ui/TextField';

interface MailboxStepProps {
  form: EmailForm;
  onAddressEntered: () => void;
}

export function MailboxStep({ form, onAddressEntered }: MailboxStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FormStep stepNumber={1} title={t('channels.emailSetup.mailboxStep')}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="address"
        label={t('channels.emailSetup.address')}
        icon={AtSign}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('senderName')}
        onBlur={onAddressEntered}
      />
      <FormTextField
        control={form.control}
        name="senderName"
        label={t('channels.emailSetup.senderName')}
        hint={t('channels.emailSetup.senderNameHint')}
        icon={Store}
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </FormStep>
  );
}
