import { clamp } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

import {
  createPlayback,
  FRAME_DURATION_SEC,
  isAtEnd,
  type Playback,
  type TransportState,
} from '../../components/player/playbackStore';

interface LinkedPlaybackState extends TransportState {
  attempt: Playback;
  reference: Playback;
  /** Seeks `playback` alone, which changes the offset at which the two videos play. */
  alignVideo: (playback: Playback, timeSec: number) => void;
}

export type LinkedPlayback = StoreApi<LinkedPlaybackState>;

/** Plays and steps two videos at a fixed offset, within the time range that both cover. */
export function createLinkedPlayback(): LinkedPlayback {
  const attempt = createPlayback({ isLooping: false, isMuted: true });
  const reference = createPlayback({ isLooping: false, isMuted: true });
  const playbacks = [attempt, reference];
  // The reference's time minus the attempt's time.
  let offsetSec = 0;

  const hasEnded = (): boolean => playbacks.some((playback) => isAtEnd(playback.getState()));

  return createStore<LinkedPlaybackState>((set, get) => {
    function seekBoth(attemptTimeSec: number): void {
      set({ isPlaying: false });
      // A video that has not loaded does not limit the other.
      const endSec = Math.min(
        attempt.getState().durationSec || Infinity,
        (reference.getState().durationSec || Infinity) - offsetSec,
      );
      const timeSec = clamp(attemptTimeSec, Math.max(0, -offsetSec), endSec);
      attempt.getState().seekTo(timeSec);
      reference.getState().seekTo(timeSec + offsetSec);
    }

    function handlePlaybackChange(): void {
      if (!get().isPlaying || !hasEnded()) return;
      if (get().isLooping) get().play();
      else seekBoth(Infinity);
    }
    playbacks.forEach((playback) => playback.subscribe(handlePlaybackChange));

    return {
      attempt,
      reference,
      isPlaying: false,
      isLooping: true,
      rate: 1,

      play() {
        if (hasEnded()) seekBoth(0);
        // The offset leaves the videos no frame in common.
        if (hasEnded()) return;
        playbacks.forEach((playback) => playback.getState().play());
        set({ isPlaying: true });
      },
      pause() {
        // The seek removes any drift between the two players.
        if (get().isPlaying) seekBoth(attempt.getState().timeSec);
      },
      stepFrames: (frameCount) =>
        seekBoth(attempt.getState().timeSec + frameCount * FRAME_DURATION_SEC),
      setRate(rate) {
        set({ rate });
        playbacks.forEach((playback) => playback.getState().setRate(rate));
      },
      setLooping: (isLooping) => set({ isLooping }),
      alignVideo(playback, timeSec) {
        get().pause();
        playback.getState().seekTo(timeSec);
        offsetSec = reference.getState().timeSec - attempt.getState().timeSec;
      },
    };
  });
}
