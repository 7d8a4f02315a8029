import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountGroup } from '@/components/account/AccountGroup';
import { BrandPanel } from '@/components/signIn/BrandPanel';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session/useSession';

import type { ScreenProps } from '../navigation/stack';

const START_OPTIONS = [
  { routeName: 'CreateWorkspace', textKey: 'create', icon: Store },
  { routeName: 'Join', textKey: 'join', icon: Ticket },
] as const;

/** An account without a workspace: new, interrupted during sign-up, or removed from its team. */
export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();

  return (
    <ScrollContent header={<BrandPanel />}>
      {session.status === 'no_workspace' && session.wasRemoved && (
        <Banner message={t('account.welcome.removed')} />
      )}
      <Text role="heading" variant="subtitle" className="mt-3">
        {t('account.welcome.title')}
      </Text>
      {START_OPTIONS.map(({ routeName, textKey, icon }) => (
        <Card key={routeName}>
          <ListRow
            leading={<IconTile icon={icon} tone="solid" size={48} />}
            title={t(`account.welcome.${textKey}`)}
            subtitle={t(`account.welcome.${textKey}Hint`)}
            hasChevron
            onPress={() => navigation.navigate(routeName)}
          />
        </Card>
      ))}
      <View className="mt-auto">
        <AccountGroup />
      </View>
    </ScrollContent>
  );
}
