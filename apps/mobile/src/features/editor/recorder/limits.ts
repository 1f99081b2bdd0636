import type { MediaKind } from '../../../api/generated/endpoints.schemas';

/** The server refuses longer clips: see server/kotsu/media/limits.py. */
export const MAX_DURATION_SEC_BY_KIND: Record<MediaKind, number> = { audio: 180, video: 60 };

/** About twice the size of the longest clip, which leaves room to store the record as well. */
export const REQUIRED_FREE_BYTES_BY_KIND: Record<MediaKind, number> = {
  audio: 3_000_000,
  video: 30_000_000,
};
