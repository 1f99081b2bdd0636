import type { ReactNode } from 'react';

import type { RecordResponse } from '../../api/generated/endpoints.schemas';
import { useClipPlayerProps } from '../../state/media/useClipPlayerProps';
import { type Clip, convertServerEntry } from '../../state/records/localEntry';

function PreloadedClip({ clip }: { clip: Clip }): ReactNode {
  useClipPlayerProps(clip);
  return null;
}

/** Fetches the posters and playback URLs of `record` before it is opened. Renders nothing. */
export function ClipPreloader({ record }: { record: RecordResponse }): ReactNode {
  return record.entries
    .map(convertServerEntry)
    .map((entry) => entry.kind !== 'text' && <PreloadedClip key={entry.id} clip={entry} />);
}
