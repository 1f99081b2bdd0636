import moment from 'moment';

/** For example "1:05". */
export function formatDuration(durationSec: number): string {
  return moment.utc(durationSec * 1000).format('m:ss');
}

/** For example "4.2 MB". */
export function formatMegabytes(sizeBytes: number): string {
  return `${Math.max(0.1, sizeBytes / 1_000_000).toFixed(1)} MB`;
}

export function sumSizes(files: { sizeBytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}
