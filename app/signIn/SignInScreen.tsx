import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandPanel } from '@/components/signIn/BrandPanel';
import { CredentialFields } from '@/components/signIn/CredentialFields';
import { FooterLink } from '@/components/signIn/FooterLink';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/hooks/signIn/useSignIn';

import type { ScreenProps } from '../navigation/stack';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isPending, error } = useSignIn();

  return (
    <ScrollContent header={<BrandPanel />}>
      <Text role="heading" variant="subtitle" className="mt-3">
        {t('signIn.title')}
      </Text>
      <CredentialFields
        form={form}
        passwordProps={{ autoComplete: 'current-password' }}
        onSubmit={submit}
      />
      <Button
        variant="link"
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        className="-my-3 self-end"
      />
      <ErrorBanner error={error} onRetry={submit} />
      <Button label={t('signIn.submit')} onPress={submit} isLoading={isPending} />
      <FooterLink
        question={t('signIn.newHere')}
        label={t('signIn.createAccount')}
        onPress={() => navigation.navigate('CreateAccount', { email: form.getValues('email') })}
      />
    </ScrollContent>
  );
}
