import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { searchCountries } from '@/lib/countries';

import type { ScreenProps } from '../navigation/stack';

export function CountryScreen({ navigation, route }: ScreenProps<'Country'>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const { selectedCountry, resultScreen } = route.params;
  const countries = searchCountries(query).sort(
    (first, second) =>
      Number(second.code === selectedCountry) - Number(first.code === selectedCountry),
  );

  return (
    <Screen title={t('account.workspace.country')}>
      <View className="w-full max-w-readable flex-1 gap-2 self-center px-4">
        <SearchField
          placeholder={t('account.country.search')}
          value={query}
          onChangeText={setQuery}
        />
        {countries.length === 0 ? (
          <EmptyState
            icon={SearchX}
            title={t('account.country.emptyTitle')}
            message={t('account.country.emptyMessage')}
          />
        ) : (
          <FlashList
            data={countries}
            keyExtractor={({ code }) => code}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: bottom }}
            renderItem={({ item: { code, name, flag, callingCode } }) => (
              <ListRow
                leading={
                  <Text aria-hidden variant="title">
                    {flag}
                  </Text>
                }
                title={name}
                trailing={<Text color="muted">{callingCode}</Text>}
                isSelected={code === selectedCountry}
                onPress={() => navigation.popTo(resultScreen, { country: code })}
              />
            )}
          />
        )}
      </View>
    </Screen>
  );
}
