import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCopyText } from '@/hooks/useCopyText';
import { useWhatsappWebhook } from '@/hooks/whatsappSetup/useWhatsappWebhook';
import { getErrorText } from '@/lib/i18n';

import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const VALUE_NAMES = ['callbackUrl', 'verifyToken'] as const;

export function WebhookValues(): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { data: webhook, error, isFetching, refetch } = useWhatsappWebhook();

  if (webhook !== undefined) {
    return (
      <ListGroup>
        {VALUE_NAMES.map((name) => (
          <View key={name} className="flex-row items-center gap-2 py-3 pl-3.5 pr-2">
            <View className="flex-1 gap-0.5">
              <Text weight="medium">{t(`whatsappSetup.webhook.${name}`)}</Text>
              <Text selectable variant="caption" color="muted">
                {webhook[name]}
              </Text>
            </View>
            <IconButton
              variant="tinted"
              icon={Copy}
              label={t(`whatsappSetup.webhook.copy.${name}`)}
              onPress={() => copyText(webhook[name])}
            />
          </View>
        ))}
      </ListGroup>
    );
  }
  if (isFetching) {
    return (
      <Skeleton>
        <View className="h-40 rounded-card bg-border" />
      </Skeleton>
    );
  }
  if (error !== null) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return <Banner tone="error" message={getErrorText(error)} action={action} />;
  }
  return <Text color="muted">{t('whatsappSetup.webhook.offline')}</Text>;
}
