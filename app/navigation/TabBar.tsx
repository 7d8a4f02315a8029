import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Inbox from 'lucide-react-native/icons/inbox';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUnreadCount } from '@/hooks/inbox/useUnreadCount';
import { playHaptic } from '@/lib/haptics';

import type { TabParamList } from './stack';

const TAB_ICONS = { Inbox, Contacts: Users, Calls: Phone, Settings };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();

  function openScreen(name: keyof TabParamList | 'NewConversation'): void {
    playHaptic('selection');
    navigation.navigate(name);
  }

  function renderTab(name: keyof TabParamList, count = 0): ReactElement {
    const isSelected = state.routes[state.index]?.name === name;
    const label = t(`common.tabs.${name}`);
    const color = isSelected ? 'accent' : 'muted';
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        aria-label={count > 0 ? t('common.tabs.unread', { label, count }) : label}
        onPress={() => openScreen(name)}
        className="min-h-14 flex-1 items-center justify-center gap-0.5"
      >
        <View>
          <Icon icon={TAB_ICONS[name]} size={23} color={color} />
          <View className="absolute -top-1.5 left-4 w-12 items-start">
            <CountBadge count={count} />
          </View>
        </View>
        <Text
          variant="label"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-readable flex-row self-center px-1">
        {renderTab('Inbox', unreadCount)}
        {renderTab('Contacts')}
        <View className="flex-1 items-center">
          <Touchable
            aria-label={t('common.tabs.newConversation')}
            onPress={() => openScreen('NewConversation')}
            className="-mt-3.5 size-14 items-center justify-center rounded-full border-[3px] border-surface bg-accent"
          >
            <Icon icon={Plus} size={24} color="on-accent" />
          </Touchable>
        </View>
        {renderTab('Calls')}
        {renderTab('Settings')}
      </View>
    </View>
  );
}
