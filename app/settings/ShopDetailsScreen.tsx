import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountryRow } from '@/components/account/CountryRow';
import { SaveButton } from '@/components/settings/SaveButton';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useShopDetailsForm } from '@/hooks/settings/useShopDetailsForm';

import type { ScreenProps } from '../navigation/stack';

export function ShopDetailsScreen({ route }: ScreenProps<'ShopDetails'>): ReactElement {
  const { t } = useTranslation();
  const mutation = useShopDetailsForm(route.params?.country);
  const { control } = mutation.form;
  const country = useWatch({ control, name: 'defaultCountry' });

  return (
    <Screen title={t('settings.shop.title')}>
      <ScrollContent>
        <OfflineNotice />
        <FormTextField
          control={control}
          name="name"
          label={t('account.workspace.name')}
          icon={Store}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Card>
          <CountryRow selectedCountry={country} resultScreen="ShopDetails" />
        </Card>
        <Text variant="caption" color="muted" className="-mt-2 px-0.5">
          {t('account.workspace.countryHint')}
        </Text>
        <SaveButton {...mutation} />
      </ScrollContent>
    </Screen>
  );
}
