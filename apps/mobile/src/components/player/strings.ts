export const playerStrings = {
  play: 'Play',
  pause: 'Pause',
  loop: 'Loop',
  position: 'Video position',
  speed: 'Speed {{rate}}×',
  loadFailed: 'The video did not load.',
} as const;
