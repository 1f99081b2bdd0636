import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';

/** Every player created so far, oldest first. */
export const audioPlayers = [];

function createPlayer(source) {
  const status = createStore(() => ({ playing: false, currentTime: 0, duration: 4, error: null }));
  const player = {
    source,
    status,
    play: () => status.setState({ playing: true }),
    pause: () => status.setState({ playing: false }),
    seekTo: async (currentTime) => status.setState({ currentTime }),
    replace: () => status.setState({ error: null }),
  };
  audioPlayers.push(player);
  return player;
}

export const useAudioPlayer = (source) => useMemo(() => createPlayer(source), [source]);
export const useAudioPlayerStatus = (player) => useStore(player.status);
export const setAudioModeAsync = jest.fn(async () => undefined);
