import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { Playback, PlaybackStatus } from '@/services/device/files/audioPort';
import { selectIsCallActive, useCallStore } from '@/stores/callStore';
import { showErrorToast } from '@/stores/toastStore';

import { useServices } from '../useServices';

interface PlaybackState extends PlaybackStatus {
  isUnplayable: boolean;
  canPlay: boolean;
  togglePlayback: () => void;
  seekTo: (positionSec: number) => void;
}

const INITIAL_STATUS = { isPlaying: false, positionSec: 0, durationSec: 0 };

/** Plays the audio file at `uri`. It pauses for a call and when another screen opens. */
export function usePlayback(uri: string | null): PlaybackState {
  const { audio } = useServices();
  const isCallActive = useCallStore(selectIsCallActive);
  const canPlay = useIsFocused() && !isCallActive && uri !== null;
  const [status, setStatus] = useState(INITIAL_STATUS);
  const [isUnplayable, setIsUnplayable] = useState(false);
  const playback = useRef<Playback>(null);

  useEffect(() => {
    if (uri === null) {
      return;
    }
    playback.current = audio.loadAudio(uri, {
      onStatus: setStatus,
      onError: () => setIsUnplayable(true),
    });
    return () => {
      playback.current?.release();
      playback.current = null;
    };
  }, [audio, uri]);

  useEffect(() => {
    if (!canPlay) {
      playback.current?.pause();
    }
  }, [canPlay]);

  return {
    ...status,
    isUnplayable,
    canPlay,
    togglePlayback() {
      if (status.isPlaying) {
        playback.current?.pause();
      } else {
        playback.current?.play().catch(showErrorToast);
      }
    },
    seekTo(positionSec) {
      playback.current
        ?.seekTo(Math.min(Math.max(positionSec, 0), status.durationSec))
        .catch(showErrorToast);
    },
  };
}
