import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resendInviteContract, revokeInviteContract } from '@/domain/callables/team';
import { isInviteExpired, type Invite } from '@/domain/models/invite';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { formatRelativeTime } from '@/lib/formatDates';
import { showToast } from '@/stores/toastStore';

import { IssuedInviteDetails } from './IssuedInviteDetails';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const STATE_TONES = { pending: 'warning', expired: 'error' } as const;

/** An invite, and the sheet in which an admin resends or revokes it. */
export function InviteRow({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(invite.expiresAt);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const resendMutation = useCallable(resendInviteContract);
  const revokeMutation = useCallable(revokeInviteContract, {
    onSuccess: () => showToast({ message: t('team.invites.revoked') }),
  });
  const isLocked = !useIsOnline() || resendMutation.isPending;
  const state = isInviteExpired(invite, now) ? 'expired' : 'pending';

  function openSheet(): void {
    resendMutation.reset();
    setIsSheetOpen(true);
  }

  function revokeInvite(): void {
    setIsSheetOpen(false);
    revokeMutation.mutate({ inviteId: invite.id });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Mail} tone="neutral" size={40} />}
        title={invite.email}
        isSingleLine
        subtitle={t(`team.invites.${state}Hint`, {
          role: t(`team.roles.${invite.role}`),
          time: formatRelativeTime(invite.expiresAt, now),
        })}
        trailing={<Badge label={t(`team.invites.${state}`)} tone={STATE_TONES[state]} />}
        hasChevron
        disabled={revokeMutation.isPending}
        onPress={openSheet}
      />
      <Sheet title={invite.email} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <View className="gap-3 px-3.5 pt-1">
          {resendMutation.isSuccess ? (
            <IssuedInviteDetails invite={resendMutation.data} />
          ) : (
            <>
              <OfflineNotice />
              <Text color="muted">{t('team.invites.resendHint')}</Text>
              <Button
                icon={RefreshCw}
                label={t('team.invites.resend')}
                isLoading={resendMutation.isPending}
                disabled={isLocked}
                onPress={() => resendMutation.mutate({ inviteId: invite.id })}
              />
              <Button
                variant="destructive"
                label={t('team.invites.revoke')}
                disabled={isLocked}
                onPress={revokeInvite}
              />
            </>
          )}
        </View>
      </Sheet>
    </>
  );
}
