import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/inbox/ConnectionBanner';
import { InboxContent } from '@/components/inbox/InboxContent';
import { InboxFilters } from '@/components/inbox/InboxFilters';
import { Avatar } from '@/components/ui/Avatar';
import { SafeArea } from '@/components/ui/SafeArea';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWorkspaceContent } from '@/hooks/inbox/useWorkspaceContent';
import { useMember } from '@/hooks/session/useMember';
import { isSearching } from '@/services/cache/inbox';
import { updateInboxFilter, useInboxStore } from '@/stores/inboxStore';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { agent } = useMember();
  const isCached = useWorkspaceContent() !== 'unknown';
  const filter = useInboxStore((state) => state.filter);

  return (
    <SafeArea>
      <TabHeader
        title={t('inbox.title')}
        action={
          <Touchable
            aria-label={t('inbox.ownAccount')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
            className="p-0.5"
          >
            <Avatar name={agent.displayName} size={40} />
          </Touchable>
        }
      />
      <View className="px-4">
        <SearchField
          placeholder={t('inbox.search')}
          value={filter.searchQuery}
          onChangeText={(searchQuery) => updateInboxFilter({ searchQuery })}
        />
      </View>
      {isSearching(filter) ? (
        <Text variant="control" weight="semibold" color="muted" className="px-4 pb-2 pt-4">
          {t('inbox.searchScope')}
        </Text>
      ) : (
        <InboxFilters />
      )}
      {isCached && <ConnectionBanner className="px-4 pb-1" />}
      <InboxContent />
    </SafeArea>
  );
}
