import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscriptionGate } from '@/hooks/session/useSubscriptionGate';
import { formatDate } from '@/lib/formatDates';

import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

/** The status, and the end date unless the status is `active`, which ignores it. */
export function SubscriptionRow(): ReactElement | null {
  const { t } = useTranslation();
  const gate = useSubscriptionGate();

  if (gate === null) {
    return null;
  }
  const { subscriptionStatus: status, subscriptionEndsAt } = gate.subscription;
  const endDate = t('account.subscription.endDate', { date: formatDate(subscriptionEndsAt) });
  const openTone = status === 'past_due' ? 'warning' : 'accent';

  return (
    <ListRow
      icon={CalendarClock}
      title={t('account.subscription.label')}
      subtitle={status === 'active' ? undefined : endDate}
      trailing={
        <Badge
          label={t(`account.subscription.status.${status}`)}
          tone={gate.isOpen ? openTone : 'error'}
        />
      }
    />
  );
}
