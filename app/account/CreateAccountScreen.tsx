import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CredentialFields } from '@/components/signIn/CredentialFields';
import { FooterLink } from '@/components/signIn/FooterLink';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IntroPanel } from '@/components/ui/IntroPanel';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { MIN_PASSWORD_LENGTH } from '@/domain/callables/accounts';
import { useCreateAccount } from '@/hooks/account/useCreateAccount';
import { usePendingRouteStore } from '@/stores/pendingRouteStore';

import type { ScreenProps } from '../navigation/stack';

export function CreateAccountScreen({
  navigation,
  route,
}: ScreenProps<'CreateAccount'>): ReactElement {
  const { t } = useTranslation();
  const { form, submit, isPending, error } = useCreateAccount(route.params?.email ?? '');
  const isInvited = usePendingRouteStore(
    ({ pendingRoutes }) => pendingRoutes?.[0]?.name === 'Join',
  );
  const hint = t('account.create.passwordHint', { minLength: MIN_PASSWORD_LENGTH });

  return (
    <Screen title={t('account.create.title')}>
      <ScrollContent>
        <IntroPanel
          icon={UserRoundPlus}
          title={t('account.create.heading')}
          message={t(isInvited ? 'account.create.invitedMessage' : 'account.create.message')}
        />
        <CredentialFields
          form={form}
          passwordProps={{ autoComplete: 'new-password', hint }}
          onSubmit={submit}
        />
        <ErrorBanner error={error} onRetry={submit} />
        <Button label={t('account.create.submit')} onPress={submit} isLoading={isPending} />
        <FooterLink
          question={t('signIn.haveAccount')}
          label={t('signIn.submit')}
          onPress={() => navigation.popTo('SignIn')}
        />
      </ScrollContent>
    </Screen>
  );
}
