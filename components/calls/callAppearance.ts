import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';

import type { CallLog } from '@/domain/models/callLog';
import { isMissedInboundCall } from '@/domain/rules/callProgress';

import type { IconSource } from '../ui/Icon';

export function getCallAppearance(callLog: CallLog): { icon: IconSource; tone: 'phone' | 'error' } {
  if (isMissedInboundCall(callLog)) {
    return { icon: PhoneMissed, tone: 'error' };
  }
  if (callLog.outcome === 'failed') {
    return { icon: PhoneOff, tone: 'error' };
  }
  return { icon: callLog.direction === 'inbound' ? PhoneIncoming : PhoneOutgoing, tone: 'phone' };
}
