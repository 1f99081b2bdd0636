import { EventEmitter } from 'node:events';

import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

/** Behaves as the iOS player does: setting `playbackRate` starts a paused video. */
export class FakeVideoPlayer {
  events = new EventEmitter();
  status = 'readyToPlay';
  isReleased = false;
  playing = false;
  loop = false;
  currentTime = 0;
  duration = 4;
  rate = 1;

  constructor(source) {
    this.source = source;
  }

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate) {
    this.rate = rate;
    this.play();
  }

  play() {
    this.playing = true;
    this.events.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.events.emit('playingChange', { isPlaying: false });
  }

  /** Simulates playback up to `currentTime`. */
  advanceTo(currentTime) {
    this.currentTime = currentTime;
    this.events.emit('timeUpdate', { currentTime });
  }

  setStatus(status) {
    this.status = status;
    this.events.emit('statusChange', { status });
  }

  /** Simulates an empty buffer. */
  stallPlayback() {
    this.setStatus('loading');
    this.events.emit('playingChange', { isPlaying: false });
  }

  release() {
    this.isReleased = true;
  }

  addListener(eventName, listener) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }
}

/** Every player created so far, oldest first. */
export const videoPlayers = [];

export function useVideoPlayer(source) {
  const player = useMemo(() => new FakeVideoPlayer(source), [source]);
  useEffect(() => {
    videoPlayers.push(player);
    return () => player.release();
  }, [player]);
  return player;
}

export const VideoView = View;
