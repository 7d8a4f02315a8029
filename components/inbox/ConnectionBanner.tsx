import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsSyncStalled } from '@/hooks/inbox/useIsSyncStalled';
import { useOutboxStatus } from '@/hooks/inbox/useOutboxStatus';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from '../ui/Banner';

/** Shown while the device is offline, or online with replies that do not get through. */
export function ConnectionBanner({ className }: { className: string }): ReactElement | null {
  const { t } = useTranslation();
  const isSyncStalled = useIsSyncStalled();
  const isOnline = useIsOnline() && !isSyncStalled;
  const { waitingCount, isDelayed } = useOutboxStatus();

  if (isOnline && !isDelayed) {
    return null;
  }
  const cause = t(isOnline ? 'inbox.sendingDelayed' : 'common.noConnection');
  return (
    <View className={className}>
      <Banner
        icon={WifiOff}
        message={
          waitingCount > 0 ? t('inbox.waitingReplies', { cause, count: waitingCount }) : cause
        }
      />
    </View>
  );
}
