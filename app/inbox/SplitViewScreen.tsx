import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenConversation } from '@/hooks/conversation/useOpenConversation';
import { useIsTablet } from '@/hooks/useIsTablet';
import { getActiveTab, hasConversationPane } from '@/lib/tabs';
import { resetDrafts } from '@/stores/draftStore';
import { resetInbox, selectConversation, useInboxStore } from '@/stores/inboxStore';
import { reportTabBarVisible } from '@/stores/toastStore';

import { DetailPane } from './DetailPane';
import { TabNavigator } from '../navigation/TabNavigator';

/** The tabs, alone on a phone and beside a detail pane on a tablet. */
export function SplitViewScreen(): ReactElement {
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();
  const tabName = useNavigationState((state) => getActiveTab(state.routes[0]));
  const selection = useInboxStore((state) => state.selection);
  const openConversation = useOpenConversation();

  useEffect(() => resetInbox, []);
  useEffect(() => resetDrafts, []);
  useEffect(() => {
    reportTabBarVisible(isFocused);
    return () => reportTabBarVisible(false);
  }, [isFocused]);

  // A rotation to phone width turns the visible conversation into a screen.
  useEffect(() => {
    if (!isTablet && isFocused && selection !== null) {
      selectConversation(null);
      if (hasConversationPane(tabName)) {
        openConversation(selection);
      }
    }
  }, [isTablet, isFocused, tabName, selection, openConversation]);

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
          <DetailPane tabName={tabName} />
        </View>
      )}
    </View>
  );
}
