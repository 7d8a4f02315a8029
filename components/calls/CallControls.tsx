import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallControls } from '@/hooks/calls/useCallControls';
import { useStartCall } from '@/hooks/calls/useStartCall';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { closeCall, type Call } from '@/stores/callStore';

import { CallControlButton } from './CallControlButton';

/** It takes the place of Answer. */
function HangUpButton({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const { hangUp } = useCallControls(call);
  const isGuarded = useDoubleTapGuard();

  return (
    <CallControlButton
      variant="destructive"
      icon={PhoneOff}
      label={t('calls.hangUp')}
      disabled={isGuarded || call.status === 'answering'}
      onPress={hangUp}
    />
  );
}

export function CallControls({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const { answer, hangUp, toggleMute, toggleSpeaker } = useCallControls(call);
  const startCall = useStartCall();
  const { status, contactId, number } = call;

  if (call.failure !== null) {
    return (
      <>
        <CallControlButton icon={X} label={t('common.close')} onPress={closeCall} />
        {number !== null && (
          <CallControlButton
            variant={call.failure === 'microphone_denied' ? 'neutral' : 'accent'}
            icon={Phone}
            label={t(status === 'answering' ? 'calls.callBack' : 'calls.callAgain')}
            onPress={() => startCall({ contactId, number })}
          />
        )}
      </>
    );
  }
  if (status === 'incoming') {
    return (
      <>
        <CallControlButton
          variant="destructive"
          icon={PhoneOff}
          label={t('calls.decline')}
          onPress={hangUp}
        />
        <CallControlButton
          variant="accent"
          icon={Phone}
          label={t('calls.answer')}
          onPress={answer}
        />
      </>
    );
  }
  const hasAudio = status === 'ringing' || status === 'connected';
  return (
    <>
      <CallControlButton
        icon={MicOff}
        label={t('calls.mute')}
        isOn={call.isMuted}
        disabled={!hasAudio}
        onPress={toggleMute}
      />
      <CallControlButton
        icon={Volume2}
        label={t('calls.speaker')}
        isOn={call.isSpeakerOn}
        disabled={!hasAudio}
        onPress={toggleSpeaker}
      />
      <HangUpButton call={call} />
    </>
  );
}
