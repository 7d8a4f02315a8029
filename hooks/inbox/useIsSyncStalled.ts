import { useConnectivityStore } from '@/stores/connectivityStore';

import { useNow } from '../useNow';

/** A listener is briefly behind whenever it starts. */
const STALL_DELAY_MS = 8000;

/** True while the device has a network that does not reach the server, as behind a captive portal. */
export function useIsSyncStalled(): boolean {
  const outOfDateSince = useConnectivityStore((state) => state.outOfDateSince);
  const stalledAt = outOfDateSince === null ? null : outOfDateSince + STALL_DELAY_MS;
  const now = useNow(stalledAt);
  return stalledAt !== null && now > stalledAt;
}
