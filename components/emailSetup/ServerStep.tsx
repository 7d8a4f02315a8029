import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmailForm } from '@/hooks/emailSetup/emailSetupForm';

import { FormStep } from './FormStep';
import { ServerFields } from './ServerFields';
import { FormTextField } from '../ui/FormTextField';
import { EMAIL_INPUT_PROPS } from '../ui/TextField';

interface ServerStepProps {
  form: EmailForm;
  onSubmit: () => void;
}

export function ServerStep({ form, onSubmit }: ServerStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FormStep
      stepNumber={4}
      title={t('channels.emailSetup.serverStep')}
      hint={t('channels.emailSetup.serverHint')}
    >
      <ServerFields form={form} protocol="imap" onHostEntered={() => form.setFocus('smtp.host')} />
      <ServerFields form={form} protocol="smtp" onHostEntered={() => form.setFocus('username')} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="username"
        label={t('channels.emailSetup.username')}
        hint={t('channels.emailSetup.usernameHint')}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </FormStep>
  );
}
