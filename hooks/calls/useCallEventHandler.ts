import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/lib/haptics';
import type { CallEndReason, CallPortEvent } from '@/services/device/calls/callPort';
import { closeCall, openCall, updateCall, useCallStore, type Call } from '@/stores/callStore';
import { showToast } from '@/stores/toastStore';

/** Turns the port's events into the state of the call screen. */
export function useCallEventHandler(): (event: CallPortEvent) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function offerSummary(callId: string, isMinimized: boolean, reason: CallEndReason): void {
    const openSummary = (): void =>
      navigation.dispatch(StackActions.push('CallSummary', { callId }));
    if (isMinimized) {
      // The agent may be typing, so the screen does not change by itself.
      const message = t(reason === 'hung_up' ? 'calls.ended' : 'calls.interrupted');
      showToast({ message, action: { label: t('calls.summary.add'), onPress: openSummary } });
      return;
    }
    openSummary();
    if (reason !== 'hung_up') {
      showToast({ tone: 'warning', message: t('calls.interrupted') });
    }
  }

  function handleEnd({ connection, status, isMinimized }: Call, reason: CallEndReason): void {
    if (connection !== null) {
      closeCall();
      offerSummary(connection.callId, isMinimized, reason);
    } else if (reason !== 'hung_up' && status !== 'incoming') {
      playHaptic('error');
      updateCall({ failure: reason, isMinimized: false });
    } else {
      closeCall();
      if (status === 'answering') {
        showToast({ tone: 'warning', message: t('calls.noLongerRinging') });
      }
    }
  }

  return (event) => {
    const { call } = useCallStore.getState();
    if (event.type === 'incoming') {
      openCall({ status: 'incoming', number: event.number, contactId: null });
    } else if (event.type === 'ringing') {
      updateCall({ status: 'ringing' });
    } else if (event.type === 'connected') {
      updateCall({
        status: 'connected',
        connection: { callId: event.callId, connectedAt: Date.now() },
      });
    } else if (call !== null) {
      handleEnd(call, event.reason);
    }
  };
}
