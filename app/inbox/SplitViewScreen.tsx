import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConversationPane } from '@/components/conversation/ConversationPane';
import { ChannelsIllustration } from '@/components/inbox/ChannelsIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenConversation } from '@/hooks/conversation/useOpenConversation';
import { useIsTablet } from '@/hooks/useIsTablet';
import { resetDrafts } from '@/stores/draftStore';
import { getTargetKey, resetInbox, selectConversation, useInboxStore } from '@/stores/inboxStore';

import { TabNavigator } from '../navigation/TabNavigator';

/** The tabs, alone on a phone and beside the selected conversation on a tablet. */
export function SplitViewScreen(): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();
  const selection = useInboxStore((state) => state.selection);
  const openConversation = useOpenConversation();

  useEffect(() => resetInbox, []);
  useEffect(() => resetDrafts, []);

  // A rotation to phone width turns the selected conversation into a screen.
  useEffect(() => {
    if (!isTablet && isFocused && selection !== null) {
      selectConversation(null);
      openConversation(selection);
    }
  }, [isTablet, isFocused, selection, openConversation]);

  return (
    <View className="flex-1 flex-row">
      <View
        className={
          isTablet ? 'w-[45%] max-w-[390px] border-r border-border' : 'flex-1 border-border'
        }
      >
        <TabNavigator />
      </View>
      {isTablet && (
        <View className="flex-1 bg-canvas">
          {selection === null ? (
            <EmptyState
              illustration={<ChannelsIllustration />}
              title={t('inbox.nothingSelected.title')}
              message={t('inbox.nothingSelected.message')}
            />
          ) : (
            <ConversationPane
              key={getTargetKey(selection)}
              target={selection}
              onLeave={() => selectConversation(null)}
            />
          )}
        </View>
      )}
    </View>
  );
}
