import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { openCall, selectIsCallActive, updateCall, useCallStore } from '@/stores/callStore';
import { showToast } from '@/stores/toastStore';

import { usePhoneChannel } from './usePhoneChannel';
import { useMember } from '../session/useMember';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

export interface CallTarget {
  /** Null when the number belongs to no contact on this device. */
  contactId: string | null;
  number: string;
}

/** Dials and opens the call screen, or says why that is not possible. */
export function useStartCall(): (target: CallTarget) => void {
  const { t } = useTranslation();
  const { calls } = useServices();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isAdmin = useMember().agent.role === 'admin';
  const channelState = usePhoneChannel()?.state;

  return useCallback(
    (target) => {
      if (selectIsCallActive(useCallStore.getState())) {
        const action = {
          label: t('calls.show'),
          onPress: () => updateCall({ isMinimized: false }),
        };
        showToast({ tone: 'warning', message: t('calls.unavailable.otherCall'), action });
      } else if (!isOnline) {
        showToast({ tone: 'warning', message: t('calls.unavailable.offline') });
      } else if (channelState === 'connected') {
        openCall({ status: 'dialing', ...target });
        calls.dial(target.number);
      } else if (channelState === 'pending') {
        showToast({ tone: 'warning', message: t('calls.unavailable.pending') });
      } else if (isAdmin) {
        const action = {
          label: t('calls.unavailable.setUp'),
          onPress: () => navigation.navigate('PhoneSetup'),
        };
        showToast({ tone: 'warning', message: t('calls.unavailable.notConnected'), action });
      } else {
        showToast({ tone: 'warning', message: t('calls.unavailable.askAdmin') });
      }
    },
    [t, calls, navigation, isOnline, isAdmin, channelState],
  );
}
