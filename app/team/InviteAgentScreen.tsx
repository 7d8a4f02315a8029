import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IssuedInviteDetails } from '@/components/team/IssuedInviteDetails';
import { RolePicker } from '@/components/team/RolePicker';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { EMAIL_INPUT_PROPS } from '@/components/ui/TextField';
import { useInviteForm } from '@/hooks/team/useInviteForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChannels } from '@/hooks/workspace/useChannels';

import type { ScreenProps } from '../navigation/stack';

export function InviteAgentScreen({ navigation }: ScreenProps<'InviteAgent'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, submit, isPending, error, result: issuedInvite } = useInviteForm();
  const canSendEmail = useChannels().data?.some(
    ({ type, state }) => type === 'email' && state === 'connected',
  );

  if (issuedInvite !== undefined) {
    return (
      <Screen title={t('team.invite.action')}>
        <ScrollContent>
          <IssuedInviteDetails invite={issuedInvite} />
          <Button variant="link" label={t('common.done')} onPress={() => navigation.goBack()} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen title={t('team.invite.action')}>
      <ScrollContent>
        <OfflineNotice />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('signIn.email')}
          hint={t('team.invite.emailHint')}
          icon={Mail}
          autoComplete="off"
          enterKeyHint="done"
        />
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => (
            <RolePicker selectedRole={field.value} onSelect={field.onChange} />
          )}
        />
        <ErrorBanner error={error} onRetry={submit} />
        <Button
          label={t(canSendEmail ? 'team.invite.submit' : 'team.invite.submitWithoutMail')}
          isLoading={isPending}
          disabled={!isOnline}
          onPress={submit}
        />
      </ScrollContent>
    </Screen>
  );
}
