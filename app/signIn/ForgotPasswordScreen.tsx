import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { IntroPanel } from '@/components/ui/IntroPanel';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { EMAIL_INPUT_PROPS } from '@/components/ui/TextField';
import { usePasswordReset } from '@/hooks/signIn/usePasswordReset';

import type { ScreenProps } from '../navigation/stack';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isPending, error, result: email } = usePasswordReset(route.params.email);

  return (
    <Screen title={t('signIn.reset.title')}>
      {email === undefined ? (
        <ScrollContent>
          <IntroPanel
            icon={KeyRound}
            title={t('signIn.reset.heading')}
            message={t('signIn.reset.message')}
          />
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={form.control}
            name="email"
            label={t('signIn.email')}
            icon={Mail}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
          <ErrorBanner error={error} onRetry={submit} />
          <Button label={t('signIn.reset.submit')} onPress={submit} isLoading={isPending} />
        </ScrollContent>
      ) : (
        <EmptyState
          icon={MailCheck}
          title={t('signIn.reset.sentTitle')}
          message={t('signIn.reset.sentMessage', { email })}
          action={{ label: t('signIn.reset.back'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
