import { useEffect, useEffectEvent, useState } from 'react';

import { issueSipCredentialContract } from '@/domain/callables/calls';
import type { CallPortEvent } from '@/services/device/calls/callPort';
import { closeCall, selectIsCallActive, useCallStore } from '@/stores/callStore';

import { useCallEventHandler } from './useCallEventHandler';
import { usePhoneChannel } from './usePhoneChannel';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

/** The shop's number while the app can take calls. It does not change during a call, which that would end. */
function useRegisteredNumber(): string | null {
  const channel = usePhoneChannel();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const isCallActive = useCallStore(selectIsCallActive);
  const availableNumber =
    isOnline && isAppActive && channel?.state === 'connected' ? channel.address : null;
  const [registeredNumber, setRegisteredNumber] = useState(availableNumber);

  if (!isCallActive && registeredNumber !== availableNumber) {
    setRegisteredNumber(availableNumber);
  }
  return registeredNumber;
}

/** Registers with the gateway whenever the app is in the foreground. */
export function useCallRegistration(): void {
  const { calls, functions } = useServices();
  const registeredNumber = useRegisteredNumber();
  const handleEvent = useCallEventHandler();
  const onEvent = useEffectEvent((event: CallPortEvent) => handleEvent(event));

  // Runs before the cleanup below, so that a call which a sign-out ends opens no summary.
  useEffect(() => closeCall, []);

  useEffect(() => {
    if (registeredNumber === null) {
      return;
    }
    const controller = new AbortController();
    calls.register({
      fetchCredential: () => functions.call(issueSipCredentialContract, {}),
      onEvent: (event) => onEvent(event),
      signal: controller.signal,
    });
    return () => controller.abort();
  }, [calls, functions, registeredNumber]);
}
