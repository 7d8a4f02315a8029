import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MailProvider } from '@/domain/rules/mailProviders';
import type { EmailForm } from '@/hooks/emailSetup/emailSetupForm';

import { FormStep } from './FormStep';
import { ExternalLinkButton } from '../ui/ExternalLinkButton';
import { FormTextField } from '../ui/FormTextField';
import { PASSWORD_INPUT_PROPS } from '../ui/TextField';

const APP_PASSWORD_URLS = {
  google: 'https://myaccount.google.com/apppasswords',
  apple: 'https://account.apple.com',
};

interface PasswordStepProps {
  form: EmailForm;
  login: Exclude<MailProvider['login'], 'unsupported'>;
  hasStoredPassword: boolean;
  onSubmit: () => void;
}

export function PasswordStep({
  form,
  login,
  hasStoredPassword,
  onSubmit,
}: PasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const needsAppPassword = login === 'google' || login === 'apple';

  return (
    <FormStep
      stepNumber={3}
      title={t('channels.emailSetup.loginStep')}
      hint={t(`channels.emailSetup.passwordHint.${login}`)}
    >
      {needsAppPassword && (
        <ExternalLinkButton
          label={t('channels.emailSetup.createAppPassword')}
          url={APP_PASSWORD_URLS[login]}
        />
      )}
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t(`channels.emailSetup.${needsAppPassword ? 'appPassword' : 'password'}`)}
        hint={hasStoredPassword ? t('channels.emailSetup.passwordKept') : undefined}
        placeholder={hasStoredPassword ? t('channels.secretKept') : undefined}
        icon={Lock}
        // Autofill would offer the password of the admin's own account.
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </FormStep>
  );
}
