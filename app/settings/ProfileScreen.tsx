import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '@/components/account/DisplayNameField';
import { ChangePasswordRow } from '@/components/settings/ChangePasswordRow';
import { ProfilePanel } from '@/components/settings/ProfilePanel';
import { SaveButton } from '@/components/settings/SaveButton';
import { Card } from '@/components/ui/Card';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useProfileForm } from '@/hooks/settings/useProfileForm';
import { useIsOnline } from '@/hooks/useIsOnline';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, submit, isPending, error } = useProfileForm();

  return (
    <Screen title={t('settings.profile.title')}>
      <ScrollContent>
        <ProfilePanel />
        <OfflineNotice />
        <DisplayNameField
          control={form.control}
          name="displayName"
          onSubmitEditing={isOnline ? submit : undefined}
        />
        <SaveButton submit={submit} isPending={isPending} error={error} />
        <Card className="mt-4">
          <ChangePasswordRow />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
