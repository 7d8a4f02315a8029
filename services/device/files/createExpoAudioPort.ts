import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { AudioPort } from './audioPort';

const STATUS_INTERVAL_MS = 100;
const END_TOLERANCE_SEC = 0.1;

function isAtEnd({
  currentTime,
  duration,
}: Pick<AudioPlayer, 'currentTime' | 'duration'>): boolean {
  return duration > 0 && currentTime >= duration - END_TOLERANCE_SEC;
}

export function createExpoAudioPort(): AudioPort {
  let activePlayer: AudioPlayer | null = null;

  return {
    loadAudio(uri, { onStatus, onError }) {
      // By default, a pause deactivates the audio session of iOS, also under a call that just began.
      const player = createAudioPlayer(
        { uri },
        { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
      );
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) {
          onError();
        }
        onStatus({
          isPlaying: status.playing && !status.didJustFinish,
          positionSec: isAtEnd(status) ? 0 : status.currentTime,
          durationSec: status.duration > 0 ? status.duration : 0,
        });
      });

      return {
        async play() {
          activePlayer?.pause();
          activePlayer = player;
          await Promise.all([
            setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }),
            isAtEnd(player) ? player.seekTo(0) : Promise.resolve(),
          ]);
          if (activePlayer === player) {
            player.play();
          }
        },
        pause: () => player.pause(),
        seekTo: (positionSec) => player.seekTo(positionSec),
        release() {
          activePlayer = activePlayer === player ? null : activePlayer;
          subscription.remove();
          player.pause();
          player.remove();
          player.release();
        },
      };
    },
  };
}
