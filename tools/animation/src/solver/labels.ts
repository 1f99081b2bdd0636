import type { SolvedFigure } from './types';

export function listLabels({ keyframes }: SolvedFigure): string[] {
  return keyframes.flatMap(({ label }) => label ?? []);
}

export function getLabelFrameIndex({ keyframes }: SolvedFigure, label: string): number {
  const matches = keyframes.filter((keyframe) => keyframe.label === label);
  if (matches.length !== 1) {
    throw new Error(`Expected one keyframe with the label "${label}", found ${matches.length}`);
  }
  return matches[0].frameIndex;
}

/** Names the keyframe at `frameIndex` ("#3 kick"), or the two around it ("#3-#4"). */
export function describeFrame({ keyframes }: SolvedFigure, frameIndex: number): string {
  const index = keyframes.findLastIndex((keyframe) => keyframe.frameIndex <= frameIndex);
  if (keyframes[index].frameIndex < frameIndex) return `#${index}-#${index + 1}`;
  return `#${index} ${keyframes[index].label ?? ''}`.trim();
}
