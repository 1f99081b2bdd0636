import { useState } from 'react';

import type { RecordResponse } from '../../api/generated/endpoints.schemas';
import { createPlayback, type Playback } from '../../components/player/playbackStore';

import type { VideoMoment } from './evaluationDraft';

/** The playback of each video of a record, by entry id. */
export type RecordPlaybacks = Map<string, Playback>;

/** Rotation remounts the players, so their state is held above the layout. */
export function useRecordPlaybacks(
  record: RecordResponse,
  initialMoment: VideoMoment | undefined,
): RecordPlaybacks {
  const [playbacks] = useState(() => {
    const playbacksByEntryId: RecordPlaybacks = new Map();
    for (const { id, mediaId } of record.entries.filter(({ kind }) => kind === 'video')) {
      const playback = createPlayback();
      if (initialMoment?.mediaId === mediaId)
        playback.getState().seekTo(initialMoment.videoTimeSec);
      playbacksByEntryId.set(id, playback);
    }
    return playbacksByEntryId;
  });
  return playbacks;
}
