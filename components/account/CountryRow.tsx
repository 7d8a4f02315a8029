import { useNavigation } from '@react-navigation/native';
import type { CountryCode } from 'libphonenumber-js';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCountry } from '@/lib/countries';

import { ListRow } from '../ui/ListRow';

interface CountryRowProps {
  selectedCountry: CountryCode;
  /** Receives the choice as its `country` parameter. */
  resultScreen: 'CreateWorkspace' | 'ShopDetails';
}

export function CountryRow({ selectedCountry, resultScreen }: CountryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, callingCode } = getCountry(selectedCountry);

  return (
    <ListRow
      icon={Globe}
      title={t('account.workspace.country')}
      subtitle={`${name} (${callingCode})`}
      hasChevron
      onPress={() => navigation.navigate('Country', { selectedCountry, resultScreen })}
    />
  );
}
