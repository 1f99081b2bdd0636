import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { clamp } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

/** One frame of a learner's video, and two of a model video. */
export const FRAME_DURATION_SEC = 1 / 30;

/** What the transport buttons control: one video, or two that are linked. */
export interface TransportState {
  isPlaying: boolean;
  isLooping: boolean;
  rate: number;
  play: () => void;
  pause: () => void;
  /** Pauses and moves by `frameCount`, which may be negative. */
  stepFrames: (frameCount: number) => void;
  setRate: (rate: number) => void;
  setLooping: (isLooping: boolean) => void;
}

interface PlaybackState extends TransportState {
  timeSec: number;
  /** 0 until the video has loaded. */
  durationSec: number;
  status: VideoPlayerStatus;
  /** False until the first play or seek. */
  hasStarted: boolean;
  /** Pauses at `timeSec`. It may be called before the video has loaded. */
  seekTo: (timeSec: number) => void;
  /** Applies this state to `player` once it has loaded. Returns a function that detaches it. */
  attachPlayer: (player: VideoPlayer) => () => void;
}

/** Outlives its native players, so a change of camera view or layout keeps the position. */
export type Playback = StoreApi<PlaybackState>;

export function isAtEnd({ timeSec, durationSec }: PlaybackState): boolean {
  return durationSec > 0 && timeSec > durationSec - FRAME_DURATION_SEC;
}

export function isBuffering({ isPlaying, durationSec, status }: PlaybackState): boolean {
  return isPlaying && (durationSec === 0 || status === 'loading');
}

export function createPlayback({ isLooping = true, isMuted = false } = {}): Playback {
  let loadedPlayer: VideoPlayer | undefined;

  return createStore<PlaybackState>((set, get) => {
    function startPlayer(): void {
      if (!loadedPlayer) return;
      // On iOS, setting the rate starts a paused video, so it is set only here.
      loadedPlayer.playbackRate = get().rate;
      loadedPlayer.play();
    }

    function handleStatusChange(player: VideoPlayer, status: VideoPlayerStatus): void {
      set({ status });
      if (status === 'error') {
        loadedPlayer = undefined;
        set({ isPlaying: false });
      } else if (status === 'readyToPlay' && loadedPlayer !== player) {
        loadedPlayer = player;
        set({ durationSec: player.duration });
        player.muted = isMuted;
        player.loop = get().isLooping;
        player.timeUpdateEventInterval = FRAME_DURATION_SEC;
        if (get().timeSec > 0) player.currentTime = get().timeSec;
        if (get().isPlaying) startPlayer();
      }
    }

    return {
      timeSec: 0,
      durationSec: 0,
      status: 'idle',
      hasStarted: false,
      isPlaying: false,
      isLooping,
      rate: 1,

      play() {
        if (isAtEnd(get())) get().seekTo(0);
        set({ isPlaying: true, hasStarted: true });
        startPlayer();
      },
      pause() {
        const wasPlaying = get().isPlaying;
        set({ isPlaying: false });
        loadedPlayer?.pause();
        // The last `timeUpdate` can be one frame old.
        if (wasPlaying && loadedPlayer) set({ timeSec: loadedPlayer.currentTime });
      },
      seekTo(timeSec) {
        get().pause();
        set({ timeSec: clamp(timeSec, 0, get().durationSec || Infinity), hasStarted: true });
        if (loadedPlayer) loadedPlayer.currentTime = get().timeSec;
      },
      stepFrames: (frameCount) => get().seekTo(get().timeSec + frameCount * FRAME_DURATION_SEC),
      setRate(rate) {
        set({ rate });
        if (get().isPlaying) startPlayer();
      },
      setLooping(shouldLoop) {
        set({ isLooping: shouldLoop });
        if (loadedPlayer) loadedPlayer.loop = shouldLoop;
      },

      attachPlayer(player) {
        const subscriptions = [
          player.addListener('statusChange', ({ status }) => handleStatusChange(player, status)),
          player.addListener('playingChange', ({ isPlaying }) => {
            // A player that waits for data reports a pause, but resumes by itself.
            if (loadedPlayer === player && player.status !== 'loading') set({ isPlaying });
          }),
          player.addListener('timeUpdate', ({ currentTime }) => {
            // A seek is asynchronous, so a paused player can still report its previous time.
            if (loadedPlayer === player && get().isPlaying) set({ timeSec: currentTime });
          }),
          player.addListener('playToEnd', () => {
            if (!get().isLooping) set({ isPlaying: false, timeSec: get().durationSec });
          }),
        ];
        handleStatusChange(player, player.status);
        return () => {
          subscriptions.forEach((subscription) => subscription.remove());
          if (loadedPlayer === player) loadedPlayer = undefined;
        };
      },
    };
  });
}
