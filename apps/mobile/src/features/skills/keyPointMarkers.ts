import type { SkillResponse } from '../../api/generated/endpoints.schemas';
import type { VideoMarker } from '../../components/player/VideoPlayerCard';

export function listKeyPointMarkers({ keyPoints, clip }: SkillResponse): VideoMarker[] {
  return keyPoints.map((text, index) => ({ text, timeSec: clip.keyPointTimesSec[index] ?? 0 }));
}
