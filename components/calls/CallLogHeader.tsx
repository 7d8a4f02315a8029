import type { ReactElement } from 'react';

import type { CallLog } from '@/domain/models/callLog';
import { getCustomerNumber } from '@/domain/rules/callParties';
import { useCallParty } from '@/hooks/calls/useCallParty';
import { formatCallTitle } from '@/lib/formatCalls';
import { formatContactName } from '@/lib/formatNames';

import { Card } from '../ui/Card';
import { ContactAvatar } from '../ui/ContactAvatar';
import { ListRow } from '../ui/ListRow';

/** Says which call a summary belongs to. */
export function CallLogHeader({ callLog }: { callLog: CallLog }): ReactElement {
  const party = useCallParty({ contactId: null, number: getCustomerNumber(callLog) });
  return (
    <Card className="py-1">
      <ListRow
        leading={<ContactAvatar contact={party} channel="phone" />}
        title={formatContactName(party)}
        subtitle={formatCallTitle(callLog)}
      />
    </Card>
  );
}
