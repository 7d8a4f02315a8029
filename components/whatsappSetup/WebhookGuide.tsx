import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetaDashboardButton } from './MetaDashboardButton';
import { WebhookFields } from './WebhookFields';
import { WebhookValues } from './WebhookValues';
import { StepNumber } from '../ui/StepNumber';
import { Text } from '../ui/Text';

function Instruction({ position, text }: { position: number; text: string }): ReactElement {
  return (
    <View className="flex-row items-start gap-3 pt-1">
      <StepNumber value={position} />
      <Text className="min-w-0 flex-1 pt-1">{text}</Text>
    </View>
  );
}

export function WebhookGuide(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Instruction position={1} text={t('whatsappSetup.webhook.openStep')} />
      <MetaDashboardButton />
      <Instruction position={2} text={t('whatsappSetup.webhook.pasteStep')} />
      <WebhookValues />
      <Instruction position={3} text={t('whatsappSetup.webhook.subscribeStep')} />
      <WebhookFields />
    </>
  );
}
