import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useState } from 'react';

const PLAYBACK_RATES = [1, 0.5, 0.25];
const TIME_UPDATE_INTERVAL_SEC = 0.05;

export interface Playback {
  player: VideoPlayer;
  status: VideoPlayerStatus;
  isPlaying: boolean;
  isLooping: boolean;
  playbackRate: number;
  togglePlaying: () => void;
  toggleLooping: () => void;
  selectNextRate: () => void;
}

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
}

function applyPlaybackRate(player: VideoPlayer, playbackRate: number): void {
  const wasPlaying = player.playing;
  player.playbackRate = playbackRate;
  // On iOS, setting the rate starts a paused video.
  if (!wasPlaying) player.pause();
}

function applyLooping(player: VideoPlayer, isLooping: boolean): void {
  player.loop = isLooping;
}

function startPlayback(player: VideoPlayer): void {
  if (player.currentTime >= player.duration - TIME_UPDATE_INTERVAL_SEC) player.currentTime = 0;
  player.play();
}

export function usePlayback(uri: string): Playback {
  const player = useVideoPlayer(uri, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [isLooping, setIsLooping] = useState(true);
  const [playbackRate, setPlaybackRate] = useState(1);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return {
    player,
    status,
    isPlaying,
    isLooping,
    playbackRate,
    togglePlaying: () => (isPlaying ? player.pause() : startPlayback(player)),
    toggleLooping() {
      applyLooping(player, !isLooping);
      setIsLooping(!isLooping);
    },
    selectNextRate() {
      const nextRate = PLAYBACK_RATES.find((rate) => rate < playbackRate) ?? 1;
      applyPlaybackRate(player, nextRate);
      setPlaybackRate(nextRate);
    },
  };
}
