import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCallParty } from '@/hooks/calls/useCallParty';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { closeCall, updateCall, type Call } from '@/stores/callStore';

import { CallControls } from './CallControls';
import { CallFailureNotice } from './CallFailureNotice';
import { CallPartyCard } from './CallPartyCard';
import { CallStatus } from './CallStatus';
import { LastMessageCard } from './LastMessageCard';
import { IconButton } from '../ui/IconButton';
import { SafeArea } from '../ui/SafeArea';

/** The call screen. */
export function CallOverlay({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const party = useCallParty(call);
  const isIncoming = call.status === 'incoming';

  /** An incoming call stays on screen until it is answered or declined. */
  function hideOverlay(): void {
    if (call.failure !== null) {
      closeCall();
    } else if (!isIncoming) {
      updateCall({ isMinimized: true });
    }
  }

  useAndroidBackButton(true, hideOverlay);
  useEffect(() => {
    Keyboard.dismiss();
    dismissSheets();
  }, [dismissSheets]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('calls.call')}
      onAccessibilityEscape={hideOverlay}
      className="absolute inset-0"
    >
      <SafeArea className="bg-canvas">
        <View className="min-h-16 flex-row items-center gap-2 px-3.5">
          <View className="min-w-touch">
            {call.failure === null && !isIncoming && (
              <IconButton
                variant="surface"
                icon={ChevronDown}
                label={t('calls.minimize')}
                onPress={hideOverlay}
              />
            )}
          </View>
          <View className="flex-1 items-center">
            <CallStatus call={call} />
          </View>
          <View className="min-w-touch" />
        </View>
        <ScrollView contentContainerClassName="w-full max-w-readable gap-4 self-center px-4 py-3">
          <CallPartyCard party={party} number={call.number} />
          {call.failure !== null && <CallFailureNotice failure={call.failure} />}
          {call.failure === null && party.id !== null && party.conversationId !== null && (
            <LastMessageCard
              target={{ contactId: party.id, conversationId: party.conversationId }}
              onOpen={isIncoming ? undefined : hideOverlay}
            />
          )}
        </ScrollView>
        <View
          className={`flex-row justify-center px-2 pt-4 ${isIncoming ? 'gap-16' : 'gap-0'}`}
          style={{ paddingBottom: bottom + 32 }}
        >
          <CallControls call={call} />
        </View>
      </SafeArea>
    </View>
  );
}
