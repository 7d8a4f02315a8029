import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { PASSWORD_INPUT_PROPS } from '@/components/ui/TextField';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useUserEmail } from '@/hooks/session/useUserEmail';
import { useIsOnline } from '@/hooks/useIsOnline';
import { MemberContext } from '@/providers/MemberContext';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const email = useUserEmail();
  const member = use(MemberContext);
  const { form, submit, isPending, error } = useDeleteAccount();

  return (
    <Screen title={t('account.delete.title')}>
      <ScrollContent>
        <Banner tone="error" message={t('account.delete.warning')} />
        <ListGroup>
          <ListRow icon={UserRoundX} title={t('account.delete.signInTitle')} subtitle={email} />
          {member !== null && (
            <ListRow
              icon={MessagesSquare}
              title={t('account.delete.historyTitle')}
              subtitle={t('account.delete.historyMessage')}
            />
          )}
          {member?.agent.role === 'admin' && (
            <ListRow
              icon={ShieldCheck}
              title={t('account.delete.adminTitle')}
              subtitle={t('account.delete.adminMessage')}
            />
          )}
        </ListGroup>
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          control={form.control}
          name="password"
          label={t('signIn.password')}
          hint={t('account.delete.passwordHint')}
          icon={Lock}
          autoComplete="current-password"
          enterKeyHint="done"
        />
        <OfflineNotice />
        <ErrorBanner error={error} onRetry={submit} />
        <Button
          variant="destructive"
          label={t('account.delete.submit')}
          isLoading={isPending}
          disabled={!isOnline}
          onPress={submit}
        />
      </ScrollContent>
    </Screen>
  );
}
