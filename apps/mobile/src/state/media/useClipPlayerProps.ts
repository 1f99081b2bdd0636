import type { ClipPlayerProps } from '../../components/media/ClipPlayer';
import type { Clip } from '../records/localEntry';

import { useMediaUri } from './useMediaUri';
import { usePosterUri } from './usePosterUri';

export function useClipPlayerProps(clip: Clip): ClipPlayerProps {
  const { kind, durationSec, mediaId } = clip;
  return { kind, durationSec, uri: useMediaUri(mediaId), posterUri: usePosterUri(clip) };
}
