import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCallDuration } from '@/lib/formatCalls';
import type { Call } from '@/stores/callStore';

/** Shorter than a second, so that timer drift skips no digit. */
const TICK_INTERVAL_MS = 500;

/** "Ringing…", or "Connected · 02:14" with a running timer. */
export function useCallStatusText({ status, connection }: Call): string {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (connection === null) {
      return;
    }
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [connection]);

  const durationSec = Math.max(0, differenceInSeconds(now, connection?.connectedAt ?? now));
  return t(`calls.status.${status}`, { duration: formatCallDuration(durationSec, 2) });
}
