export const mediaStrings = {
  kind: { video: 'Video', audio: 'Audio' },
  playAudio: 'Play audio',
  pauseAudio: 'Pause audio',
  audioPosition: 'Audio position',
  audioFailed: 'The audio did not load.',
  offlineMessage: 'You can play this when you are back online.',
} as const;
