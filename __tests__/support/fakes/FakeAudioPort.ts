import type {
  AudioPort,
  PlaybackListener,
  PlaybackStatus,
} from '@/services/device/files/audioPort';

/** Every file lasts 18 seconds, and its position moves only by seeking. */
export class FakeAudioPort implements AudioPort {
  canDecode = true;

  loadAudio(_uri: string, { onStatus, onError }: PlaybackListener) {
    let status = { isPlaying: false, positionSec: 0, durationSec: 18 };

    function updateStatus(changes: Partial<PlaybackStatus>) {
      status = { ...status, ...changes };
      onStatus(status);
    }

    if (this.canDecode) {
      onStatus(status);
    } else {
      onError();
    }
    return {
      play: async () => updateStatus({ isPlaying: true }),
      pause: () => updateStatus({ isPlaying: false }),
      seekTo: async (positionSec: number) => updateStatus({ positionSec }),
      release: jest.fn(),
    };
  }
}
