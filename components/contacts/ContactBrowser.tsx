import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { parseSearchQuery } from '@/domain/rules/search';
import { useContactPage } from '@/hooks/contacts/useContactPage';
import { useWorkspaceSyncState } from '@/hooks/workspace/useWorkspaceSyncState';

import { ContactList } from './ContactList';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { LoadError } from '../ui/LoadError';
import { SearchField } from '../ui/SearchField';

interface ContactBrowserProps {
  excludedContactId?: string;
  selectedContactId?: string | null;
  onSelect: (contactId: string) => void;
  /** Offered when there is no contact to show. */
  onAdd?: (searchQuery: string) => void;
}

/** The searchable contact list in all its states. */
export function ContactBrowser({
  excludedContactId,
  selectedContactId = null,
  onSelect,
  onAdd,
}: ContactBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { pageQuery, searchQuery, setSearchQuery, loadNextPage } =
    useContactPage(excludedContactId);
  const syncState = useWorkspaceSyncState();
  const page = pageQuery.data;

  function renderEmptyState(answeredQuery: string): ReactElement {
    const isSearching = parseSearchQuery(answeredQuery).length > 0;
    const unfilteredTextKey = excludedContactId === undefined ? 'empty' : 'noOthers';
    const textKey = isSearching ? 'noMatch' : unfilteredTextKey;
    return (
      <EmptyState
        icon={isSearching ? SearchX : Users}
        title={t(`contacts.list.${textKey}.title`)}
        message={t(`contacts.list.${textKey}.message`)}
        action={onAdd && { label: t('contacts.add'), onPress: () => onAdd(searchQuery) }}
      />
    );
  }

  function renderResults(): ReactElement {
    if (pageQuery.isError) {
      return <LoadError error={pageQuery.error} onRetry={pageQuery.refetch} />;
    }
    if (page === undefined) {
      return <ListSkeleton />;
    }
    if (page.contacts.length > 0) {
      return (
        <ContactList
          contacts={page.contacts}
          searchQuery={page.searchQuery}
          selectedContactId={selectedContactId}
          onSelect={onSelect}
          onEndReached={loadNextPage}
        />
      );
    }
    if (page.isBackfillComplete) {
      return renderEmptyState(page.searchQuery);
    }
    if (syncState.error !== null) {
      return <LoadError error={syncState.error} onRetry={syncState.restart} />;
    }
    return <ListSkeleton />;
  }

  return (
    <View className="w-full max-w-readable flex-1 self-center">
      <View className="gap-2 px-4 pb-3">
        <SearchField
          placeholder={t('contacts.list.search')}
          value={searchQuery}
          onChangeText={setSearchQuery}
        />
        {page?.isBackfillComplete === false && page.contacts.length > 0 && (
          <Banner tone="neutral" icon={RefreshCw} message={t('contacts.list.incomplete')} />
        )}
      </View>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        {renderResults()}
      </KeyboardAvoidingView>
    </View>
  );
}
