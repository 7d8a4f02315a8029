import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { useMember } from '@/hooks/session/useMember';
import { useSetPreference } from '@/hooks/settings/useSetPreference';
import { useColors } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ListRow } from '../ui/ListRow';

export function NotificationToggle(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { pushEnabled } = useMember().agent;
  const setPushEnabled = useSetPreference('pushEnabled');

  return (
    <ListRow
      icon={Bell}
      title={t('settings.notifications')}
      subtitle={t('settings.notificationsHint')}
      trailing={
        <Switch
          aria-label={t('settings.notifications')}
          value={pushEnabled}
          onValueChange={setPushEnabled}
          disabled={!isOnline}
          hitSlop={12}
          trackColor={{ true: colors.accent, false: colors.muted }}
          ios_backgroundColor={colors.muted}
          thumbColor={colors.surface}
        />
      }
    />
  );
}
