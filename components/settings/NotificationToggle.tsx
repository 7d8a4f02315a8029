import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPushPermissionDenied } from '@/hooks/push/useIsPushPermissionDenied';
import { useMember } from '@/hooks/session/useMember';
import { useSetPreference } from '@/hooks/settings/useSetPreference';
import { useIsOnline } from '@/hooks/useIsOnline';
import { playHaptic } from '@/lib/haptics';

import { SwitchIndicator } from './SwitchIndicator';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

export function NotificationToggle(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pushEnabled } = useMember().agent;
  const isDenied = useIsPushPermissionDenied();
  const setPushEnabled = useSetPreference('pushEnabled');

  function togglePush(): void {
    playHaptic('selection');
    setPushEnabled(!pushEnabled);
  }

  return (
    <Touchable role="switch" aria-checked={pushEnabled} disabled={!isOnline} onPress={togglePush}>
      <ListRow
        icon={pushEnabled ? Bell : BellOff}
        title={t('settings.notifications')}
        subtitle={t(
          pushEnabled && isDenied ? 'settings.notificationsBlocked' : 'settings.notificationsHint',
        )}
        trailing={<SwitchIndicator isOn={pushEnabled} />}
      />
    </Touchable>
  );
}
