import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/stores/toastStore';

import { Button } from '../ui/Button';

const META_DASHBOARD_URL = 'https://developers.facebook.com/apps';

export function MetaDashboardButton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      variant="secondary"
      icon={ExternalLink}
      label={t('whatsappSetup.openDashboard')}
      onPress={() => void openURL(META_DASHBOARD_URL).catch(showErrorToast)}
    />
  );
}
