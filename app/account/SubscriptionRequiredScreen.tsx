import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountGroup } from '@/components/account/AccountGroup';
import { SubscriptionRow } from '@/components/account/SubscriptionRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconTile } from '@/components/ui/IconTile';
import { SafeArea } from '@/components/ui/SafeArea';
import { SagePanel } from '@/components/ui/SagePanel';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useRecheckSubscription } from '@/hooks/account/useRecheckSubscription';
import { useMember } from '@/hooks/session/useMember';
import { formatTime } from '@/lib/formatDates';

export function SubscriptionRequiredScreen(): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useMember();
  const { mutate: recheck, isPending, isSuccess, error, submittedAt } = useRecheckSubscription();

  return (
    <SafeArea>
      <ScrollContent>
        <SagePanel className="gap-2 rounded-card px-5 py-7">
          <IconTile icon={LockKeyhole} tone="panel" size={56} />
          <Text color="on-panel-muted" numberOfLines={2} className="mt-4">
            {workspace.name}
          </Text>
          <Text role="heading" variant="title" color="on-panel" className="-mt-1.5">
            {t('account.subscription.title')}
          </Text>
          <Text color="on-panel-muted">{t('account.subscription.message')}</Text>
        </SagePanel>
        <Card>
          <SubscriptionRow />
        </Card>
        <Button
          icon={RefreshCw}
          label={t('account.subscription.recheck')}
          isLoading={isPending}
          onPress={recheck}
        />
        <ErrorBanner error={error} onRetry={recheck} />
        {isSuccess && (
          <Banner
            message={t('account.subscription.stillInactive', { time: formatTime(submittedAt) })}
          />
        )}
        <View className="mt-auto">
          <AccountGroup />
        </View>
      </ScrollContent>
    </SafeArea>
  );
}
