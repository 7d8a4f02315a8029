import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPushPermissionDenied } from '@/hooks/push/useIsPushPermissionDenied';
import { useMember } from '@/hooks/session/useMember';
import { showErrorToast } from '@/stores/toastStore';

import { Banner } from '../ui/Banner';

/** Renders only while the agent has notifications turned on and the system denies them. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { pushEnabled } = useMember().agent;
  const isDenied = useIsPushPermissionDenied();

  if (!pushEnabled || !isDenied) {
    return null;
  }
  return (
    <Banner
      icon={BellOff}
      message={t('push.permissionDenied')}
      action={{
        label: t('push.openSettings'),
        onPress: () => void openSettings().catch(showErrorToast),
      }}
    />
  );
}
