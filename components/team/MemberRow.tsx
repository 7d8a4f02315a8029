import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Agent, Role } from '@/domain/models/agent';
import { useMemberActions } from '@/hooks/team/useMemberActions';
import { useColors } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useIsOnline';

import { RolePicker } from './RolePicker';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Sheet } from '../ui/Sheet';

const ROLE_TONES = { admin: 'accent', agent: 'neutral' } as const;

interface MemberRowProps {
  member: Agent;
  isLastAdmin: boolean;
}

/** A member, and the sheet in which an admin changes their role or removes them. */
export function MemberRow({ member, isLastAdmin }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLocked = !useIsOnline() || isLastAdmin;
  const { isOwnRecord, isPending, changeRole, confirmRemoval } = useMemberActions(member);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { displayName: name, email, role } = member;

  function handleRoleSelect(selectedRole: Role): void {
    setIsSheetOpen(false);
    changeRole(selectedRole);
  }

  function handleRemovePress(): void {
    setIsSheetOpen(false);
    confirmRemoval();
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={isOwnRecord ? t('team.ownName', { name }) : name}
        subtitle={email}
        isSingleLine
        trailing={
          isPending ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Badge label={t(`team.roles.${role}`)} tone={ROLE_TONES[role]} />
          )
        }
        hasChevron
        disabled={isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={name} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <View className="gap-4 px-3.5">
          <OfflineNotice />
          {isLastAdmin && <Banner tone="accent" message={t('team.lastAdmin')} />}
          <RolePicker selectedRole={role} onSelect={handleRoleSelect} disabled={isLocked} />
          <Button
            variant="destructive"
            icon={UserRoundMinus}
            label={t(isOwnRecord ? 'team.leave.action' : 'team.remove.action')}
            disabled={isLocked}
            onPress={handleRemovePress}
          />
        </View>
      </Sheet>
    </>
  );
}
