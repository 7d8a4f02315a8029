import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Channel } from '@/domain/models/channel';
import { formatAddress } from '@/domain/rules/addresses';

import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { SagePanel } from '../ui/SagePanel';
import { Text } from '../ui/Text';

export function SetupStatus({ channel }: { channel: Channel | null }): ReactElement {
  const { t } = useTranslation();
  const { state = 'not_connected', address = '', lastError = null } = channel ?? {};

  if (state === 'error') {
    const message = lastError === null ? t('errors.unexpected') : t(`channels.error.${lastError}`);
    return <Banner tone="error" message={message} />;
  }
  return (
    <SagePanel>
      <View aria-live="polite" className="items-start gap-1.5">
        <Badge
          tone="panel"
          icon={state === 'connected' ? Check : 'whatsapp'}
          label={t(`whatsappSetup.status.${state}.step`)}
        />
        <Text role="heading" variant="heading" color="on-panel" className="mt-1">
          {t(`whatsappSetup.status.${state}.title`, { number: formatAddress(address) })}
        </Text>
        <Text color="on-panel-muted">{t(`whatsappSetup.status.${state}.message`)}</Text>
      </View>
    </SagePanel>
  );
}
