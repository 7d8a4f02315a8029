import Headset from 'lucide-react-native/icons/headset';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/domain/models/agent';
import { playHaptic } from '@/lib/haptics';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const ROLE_OPTIONS = [
  { role: 'agent', icon: Headset },
  { role: 'admin', icon: ShieldCheck },
] as const;

interface RolePickerProps {
  selectedRole: Role;
  onSelect: (role: Role) => void;
  disabled?: boolean;
}

export function RolePicker({ selectedRole, onSelect, disabled }: RolePickerProps): ReactElement {
  const { t } = useTranslation();

  function selectRole(role: Role): void {
    playHaptic('selection');
    onSelect(role);
  }

  return (
    <ListGroup title={t('team.role')}>
      {ROLE_OPTIONS.map(({ role, icon }) => (
        <ListRow
          key={role}
          icon={icon}
          title={t(`team.roles.${role}`)}
          subtitle={t(`team.roleHints.${role}`)}
          isSelected={role === selectedRole}
          disabled={disabled}
          onPress={() => selectRole(role)}
        />
      ))}
    </ListGroup>
  );
}
