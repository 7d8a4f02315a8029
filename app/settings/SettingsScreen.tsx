import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountGroup } from '@/components/account/AccountGroup';
import { NotificationPermissionNotice } from '@/components/push/NotificationPermissionNotice';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { NotificationToggle } from '@/components/settings/NotificationToggle';
import { ProfilePanel } from '@/components/settings/ProfilePanel';
import { WorkspaceGroup } from '@/components/settings/WorkspaceGroup';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { SafeArea } from '@/components/ui/SafeArea';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/session/useMember';
import { useSetPreference } from '@/hooks/settings/useSetPreference';
import { useIsOnline } from '@/hooks/useIsOnline';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { agent } = useMember();
  const setLocale = useSetPreference('locale');

  return (
    <SafeArea>
      <TabHeader title={t('settings.title')} />
      <ScrollContent>
        <ProfilePanel />
        <OfflineNotice />
        <NotificationPermissionNotice />
        <ListGroup title={t('settings.preferences')}>
          <ListRow
            icon={UserRound}
            title={t('settings.editProfile')}
            hasChevron
            onPress={() => navigation.navigate('Profile')}
          />
          <NotificationToggle />
          <LanguageRow
            title={t('settings.language')}
            selectedLocale={agent.locale}
            onSelect={setLocale}
            disabled={!isOnline}
          />
        </ListGroup>
        {agent.role === 'admin' && <WorkspaceGroup />}
        <AccountGroup />
        <Text variant="caption" color="muted" className="text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </SafeArea>
  );
}
