import Hourglass from 'lucide-react-native/icons/hourglass';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useInboxStore } from '@/stores/inboxStore';

import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

/** Shows the inbox's channel filter and order. */
export function InboxViewButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { channel, order } = useInboxStore((state) => state.filter);
  const label = channel === null ? t('inbox.channel') : t(`common.channel.${channel}`);
  const orderIcon = order === 'longest_waiting' ? Hourglass : undefined;
  const isActive = channel !== null || orderIcon !== undefined;

  if (isNarrow) {
    return (
      <IconButton
        icon={channel ?? orderIcon ?? ListFilter}
        label={label}
        variant={isActive ? 'solid' : 'neutral'}
        onPress={onPress}
      />
    );
  }
  return (
    <Chip
      hasMenu
      label={label}
      icon={orderIcon}
      isSelected={isActive}
      tone={channel ?? 'accent'}
      onPress={onPress}
    />
  );
}
