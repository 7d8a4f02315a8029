import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLinkButton } from '../ui/ExternalLinkButton';

const META_DASHBOARD_URL = 'https://developers.facebook.com/apps';

export function MetaDashboardButton(): ReactElement {
  const { t } = useTranslation();
  return <ExternalLinkButton label={t('whatsappSetup.openDashboard')} url={META_DASHBOARD_URL} />;
}
