import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMember } from '@/hooks/session/useMember';

import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { SagePanel } from '../ui/SagePanel';
import { Text } from '../ui/Text';

export function ProfilePanel(): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, role } = useMember().agent;

  return (
    <SagePanel className="flex-row items-center gap-3.5 rounded-card p-[18px]">
      <View className="rounded-full bg-panel-chip p-1">
        <Avatar name={displayName} size={64} />
      </View>
      <View className="flex-1">
        <Text variant="heading" color="on-panel" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="control" weight="regular" color="on-panel-muted" numberOfLines={1}>
          {email}
        </Text>
        <View className="mt-2 flex-row">
          <Badge tone="panel" label={t(`team.roles.${role}`)} />
        </View>
      </View>
    </SagePanel>
  );
}
