import { updateCall, type Call } from '@/stores/callStore';

import { useServices } from '../useServices';

interface CallControls {
  answer: () => void;
  hangUp: () => void;
  toggleMute: () => void;
  toggleSpeaker: () => void;
}

export function useCallControls({ isMuted, isSpeakerOn }: Call): CallControls {
  const { calls } = useServices();
  return {
    answer() {
      updateCall({ status: 'answering' });
      calls.answer();
    },
    hangUp: () => calls.hangUp(),
    toggleMute() {
      calls.setMuted(!isMuted);
      updateCall({ isMuted: !isMuted });
    },
    toggleSpeaker() {
      calls.setSpeakerOn(!isSpeakerOn);
      updateCall({ isSpeakerOn: !isSpeakerOn });
    },
  };
}
