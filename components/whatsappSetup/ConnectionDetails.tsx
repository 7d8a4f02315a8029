import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel } from '@/domain/models/channel';
import { formatAddress } from '@/domain/rules/addresses';
import { useLastChannelActivity } from '@/hooks/channels/useLastChannelActivity';

import { WebhookFields } from './WebhookFields';
import { WebhookGuide } from './WebhookGuide';
import { WebhookValues } from './WebhookValues';
import { DisconnectChannelButton } from '../channels/DisconnectChannelButton';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Text } from '../ui/Text';

/** A channel whose credentials have passed the test: `pending` or `connected`. */
export function ConnectionDetails({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPending = channel.state === 'pending';
  const hasMessages = useLastChannelActivity('whatsapp') !== null;

  return (
    <>
      <OfflineNotice />
      {isPending && <WebhookGuide />}
      <ListGroup>
        <ListRow
          hasChevron
          icon={KeyRound}
          title={t('whatsappSetup.credentials')}
          subtitle={t('whatsappSetup.credentialsHint', { number: formatAddress(channel.address) })}
          onPress={() => navigation.navigate('WhatsappCredentials')}
        />
        <ListRow
          hasChevron
          icon={LayoutTemplate}
          title={t('templates.title')}
          subtitle={t('whatsappSetup.templatesHint')}
          onPress={() => navigation.navigate('Templates')}
        />
      </ListGroup>
      {!isPending && !hasMessages && (
        <Card className="gap-2.5 p-3.5">
          <Text>{t('whatsappSetup.webhook.subscribeReminder')}</Text>
          <WebhookFields />
        </Card>
      )}
      {!isPending && <WebhookValues />}
      <DisconnectChannelButton channelType="whatsapp" />
    </>
  );
}
