import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '@/components/account/DisplayNameField';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { IntroPanel } from '@/components/ui/IntroPanel';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAcceptInvite } from '@/hooks/account/useAcceptInvite';
import { useUserEmail } from '@/hooks/session/useUserEmail';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';

import type { ScreenProps } from '../navigation/stack';

export function JoinScreen({ route }: ScreenProps<'Join'>): ReactElement {
  const { t } = useTranslation();
  const email = useUserEmail();
  const { form, submit, isPending, error, result } = useAcceptInvite(route.params?.code ?? '');
  useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <Screen title={t('account.join.title')}>
      <ScrollContent>
        <IntroPanel
          icon={Users}
          title={t('account.join.heading')}
          message={t('account.join.message', { email })}
        />
        <FormTextField
          control={form.control}
          name="code"
          label={t('account.join.code')}
          hint={route.params?.code === undefined ? t('account.join.codeHint') : undefined}
          icon={Ticket}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('displayName')}
        />
        <DisplayNameField control={form.control} name="displayName" onSubmitEditing={submit} />
        <ErrorBanner error={error} onRetry={submit} />
        <Button
          label={t('account.join.submit')}
          isLoading={isPending || result !== undefined}
          onPress={submit}
        />
      </ScrollContent>
    </Screen>
  );
}
