import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallLog } from '@/domain/models/callLog';
import { getCustomerNumber } from '@/domain/rules/callParties';
import { useCallParty } from '@/hooks/calls/useCallParty';
import { formatCallTitle } from '@/lib/formatCalls';
import { formatContactName } from '@/lib/formatNames';

import { Card } from '../ui/Card';
import { ContactAvatar } from '../ui/ContactAvatar';
import { ListRow } from '../ui/ListRow';

/** Says which call a summary belongs to. The call has ended, even if its log does not say so yet. */
export function CallLogHeader({ callLog }: { callLog: CallLog }): ReactElement {
  const { t } = useTranslation();
  const party = useCallParty({ contactId: null, number: getCustomerNumber(callLog) });
  return (
    <Card className="py-1">
      <ListRow
        leading={<ContactAvatar contact={party} channel="phone" />}
        title={formatContactName(party)}
        subtitle={callLog.endedAt === null ? t('calls.ended') : formatCallTitle(callLog)}
      />
    </Card>
  );
}
