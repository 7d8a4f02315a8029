import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneSetupForm } from '@/components/calls/PhoneSetupForm';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { useChannels } from '@/hooks/workspace/useChannels';
import { useWorkspaceSyncState } from '@/hooks/workspace/useWorkspaceSyncState';

export function PhoneSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: channels } = useChannels();
  const { error, restart } = useWorkspaceSyncState();

  return (
    <Screen title={t('common.channel.phone')}>
      {channels && <PhoneSetupForm channel={channels.find(({ type }) => type === 'phone')} />}
      {!channels && error === null && <ListSkeleton rowCount={2} />}
      {!channels && error !== null && <LoadError error={error} onRetry={restart} />}
    </Screen>
  );
}
