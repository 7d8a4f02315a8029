import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Template } from '@/domain/models/template';
import { useTemplateSearch } from '@/hooks/templates/useTemplateSearch';

import { TemplateCard } from './TemplateCard';
import { EmptyState } from '../ui/EmptyState';
import { OfflineNotice } from '../ui/OfflineNotice';
import { SearchField } from '../ui/SearchField';

const COLUMN_CLASS_NAME = 'w-full max-w-readable gap-3 self-center px-4 pb-3';

export function TemplateList({ templates }: { templates: Template[] }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { query, setQuery, matches } = useTemplateSearch(templates);

  return (
    <>
      <View className={COLUMN_CLASS_NAME}>
        <SearchField placeholder={t('templates.search')} value={query} onChangeText={setQuery} />
        <OfflineNotice />
      </View>
      {matches.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('templates.noMatches.title')}
          message={t('templates.noMatches.message')}
        />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={(template) => template.id}
          renderItem={({ item }) => (
            <View className={COLUMN_CLASS_NAME}>
              <TemplateCard template={item} />
            </View>
          )}
          // A new template that sorts first must not be inserted above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: bottom }}
        />
      )}
    </>
  );
}
