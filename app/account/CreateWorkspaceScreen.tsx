import Inbox from 'lucide-react-native/icons/inbox';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountryRow } from '@/components/account/CountryRow';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { IntroPanel } from '@/components/ui/IntroPanel';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { TRIAL_DURATION_DAYS } from '@/domain/models/workspace';
import { useCreateWorkspace } from '@/hooks/account/useCreateWorkspace';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { getDeviceCountry } from '@/lib/countries';

import type { ScreenProps } from '../navigation/stack';

export function CreateWorkspaceScreen({
  navigation,
  route,
}: ScreenProps<'CreateWorkspace'>): ReactElement {
  const { t } = useTranslation();
  const country = route.params?.country ?? getDeviceCountry();
  const { form, submit, isPending, error, result } = useCreateWorkspace(country);
  useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <Screen title={t('account.workspace.title')}>
      <ScrollContent>
        <IntroPanel
          icon={Inbox}
          title={t('account.workspace.heading')}
          message={t('account.workspace.message', { dayCount: TRIAL_DURATION_DAYS })}
        />
        <FormTextField
          control={form.control}
          name="name"
          label={t('account.workspace.name')}
          icon={Store}
          autoComplete="organization"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('displayName')}
        />
        <DisplayNameField control={form.control} name="displayName" />
        <ListGroup>
          <Controller
            control={form.control}
            name="defaultLocale"
            render={({ field }) => (
              <LanguageRow
                title={t('account.workspace.language')}
                selectedLocale={field.value}
                onSelect={field.onChange}
              />
            )}
          />
          <CountryRow selectedCountry={country} resultScreen="CreateWorkspace" />
        </ListGroup>
        <Text variant="caption" color="muted" className="-mt-2 px-0.5">
          {t('account.workspace.countryHint')}
        </Text>
        <ErrorBanner error={error} onRetry={submit} />
        <Button
          label={t('account.workspace.submit')}
          isLoading={isPending || result !== undefined}
          onPress={submit}
        />
      </ScrollContent>
    </Screen>
  );
}
