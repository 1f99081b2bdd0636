import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useInterruption } from '../../lib/useInterruption';

import { createPlayback, type Playback, type TransportState } from './playbackStore';
import { findMarkerIndex } from './timeline';

/** Pauses when another screen or another app takes over. */
export function usePauseOnBlur(transport: StoreApi<TransportState>): void {
  const isFocused = useIsFocused();
  useInterruption(transport.getState().pause);
  useEffect(() => {
    if (!isFocused) transport.getState().pause();
  }, [isFocused, transport]);
}

/** Pass the result to `VideoPlayerCard`; `getState()` then has its `timeSec` and `seekTo`. */
export function usePlayback(): Playback {
  const [playback] = useState(createPlayback);
  usePauseOnBlur(playback);
  return playback;
}

/** The index of the last marker that playback has reached, or -1. */
export function useMarkerIndex(playback: Playback, markerTimesSec: number[]): number {
  return useStore(playback, ({ hasStarted, timeSec }) =>
    hasStarted ? findMarkerIndex(markerTimesSec, timeSec) : -1,
  );
}
