export interface PlaybackStatus {
  isPlaying: boolean;
  positionSec: number;
  /** 0 until the file has loaded. */
  durationSec: number;
}

export interface PlaybackListener {
  onStatus: (status: PlaybackStatus) => void;
  /** The device cannot play the file. */
  onError: () => void;
}

export interface Playback {
  /** Pauses any other playback. */
  play(): Promise<void>;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  release(): void;
}

export interface AudioPort {
  loadAudio(uri: string, listener: PlaybackListener): Playback;
}
