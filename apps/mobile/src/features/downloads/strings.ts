export const downloadsStrings = {
  download: 'Download {{apparatus}} videos',
  downloadHint: 'Watch them with no Wi-Fi',
  downloading: 'Downloading videos',
  downloadProgress: '{{storedCount}} of {{totalCount}}',
  downloaded: '{{apparatus}} videos work with no Wi-Fi',
  storageHeading: 'On this device',
  storageTitle: 'Model videos',
  storageEmpty: 'None yet. Download them in Skills.',
  videoCount_one: '{{count}} video',
  videoCount_other: '{{count}} videos',
  clear: 'Clear',
  clearLabel: 'Clear model videos',
  clearConfirm: 'Clear videos',
  clearTitle: 'Clear the model videos?',
  clearMessage:
    'Everyone who uses this device will need Wi-Fi to watch them again. Your records and clips stay.',
} as const;
