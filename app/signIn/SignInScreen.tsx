import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandPanel } from '@/components/signIn/BrandPanel';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/components/ui/TextField';
import { useSignIn } from '@/hooks/session/useSignIn';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isPending, error } = useSignIn();

  return (
    <ScrollContent header={<BrandPanel />}>
      <Text role="heading" variant="subtitle" className="mt-3">
        {t('signIn.title')}
      </Text>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        icon={Mail}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('signIn.password')}
        icon={Lock}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} onRetry={submit} />
      <Button label={t('signIn.submit')} onPress={submit} isLoading={isPending} />
    </ScrollContent>
  );
}
