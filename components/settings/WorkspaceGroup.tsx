import { useNavigation } from '@react-navigation/native';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plug from 'lucide-react-native/icons/plug';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannels } from '@/hooks/workspace/useChannels';

import { SubscriptionRow } from '../account/SubscriptionRow';
import { Badge } from '../ui/Badge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** The part of Settings that only admins see. */
export function WorkspaceGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasChannelError = useChannels().data?.some((channel) => channel.state === 'error');

  return (
    <ListGroup title={t('settings.workspace')}>
      <ListRow
        icon={Plug}
        title={t('settings.channels')}
        subtitle={t('settings.channelsHint')}
        trailing={hasChannelError && <Badge tone="error" label={t('settings.channelError')} />}
        hasChevron
        onPress={() => navigation.navigate('ChannelSetup')}
      />
      <ListRow
        icon={Users}
        title={t('team.title')}
        subtitle={t('settings.teamHint')}
        hasChevron
        onPress={() => navigation.navigate('Team')}
      />
      <ListRow
        icon={LayoutTemplate}
        title={t('settings.templates')}
        subtitle={t('settings.templatesHint')}
        hasChevron
        onPress={() => navigation.navigate('Templates')}
      />
      <ListRow
        icon={Store}
        title={t('settings.shop.title')}
        subtitle={t('settings.shop.hint')}
        hasChevron
        onPress={() => navigation.navigate('ShopDetails')}
      />
      <SubscriptionRow />
    </ListGroup>
  );
}
