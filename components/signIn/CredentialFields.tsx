import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Credentials } from '@/hooks/signIn/useSignIn';

import { FormTextField } from '../ui/FormTextField';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS, type TextFieldProps } from '../ui/TextField';

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  passwordProps: Pick<TextFieldProps, 'autoComplete' | 'hint'>;
  onSubmit: () => void;
}

export function CredentialFields({
  form,
  passwordProps,
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        icon={Mail}
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        {...passwordProps}
        control={form.control}
        name="password"
        label={t('signIn.password')}
        icon={Lock}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
