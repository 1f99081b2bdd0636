import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ClipMetadata, computeMotionHash } from '../catalog';
import { FRAME_RATE_HZ } from '../math/numbers';
import { VIEWS } from '../motion';
import { type Fit, fitCamera, getViewpoint } from '../render/Camera';
import { renderSmoothStill } from '../render/frame';
import { measureActionBounds, measureFigureBounds, VIDEO_FIT, VIDEO_SIZE } from '../render/framing';
import { getLabelFrameIndex, listLabels } from '../solver/labels';
import type { SolvedMotion } from '../solver/types';

import { drawSequence } from './sequence';
import { writeVideo } from './video';

const THUMBNAIL_SIZE = { width: 192, height: 192 };
const THUMBNAIL_FIT: Fit = { marginRatio: 1.12, minViewHeight: 0.9 };
const WEBP_QUALITY = 85;

function convertToSeconds(frameCount: number): number {
  return Number((frameCount / FRAME_RATE_HZ).toFixed(3));
}

function buildMetadata({ motion, gymnast }: SolvedMotion): ClipMetadata {
  const labelTimes = listLabels(gymnast).map((label) => [
    label,
    convertToSeconds(getLabelFrameIndex(gymnast, label)),
  ]);
  return {
    defaultView: motion.views[0],
    durationSec: convertToSeconds(gymnast.frames.length),
    motionHash: computeMotionHash(motion),
    keyframes: Object.fromEntries(labelTimes),
  };
}

async function writeStills(solved: SolvedMotion, outputDirectory: string): Promise<void> {
  const { motion, gymnast } = solved;
  const frameIndex = getLabelFrameIndex(gymnast, motion.poster);
  const viewpoint = getViewpoint(motion, motion.views[0], gymnast.frames[frameIndex].values[0]);
  const posterCamera = fitCamera(
    viewpoint,
    measureActionBounds(solved, frameIndex, viewpoint),
    VIDEO_SIZE,
    VIDEO_FIT,
  );
  const thumbnailCamera = fitCamera(
    viewpoint,
    measureFigureBounds(solved, frameIndex, viewpoint),
    THUMBNAIL_SIZE,
    THUMBNAIL_FIT,
  );
  const stills = {
    poster: renderSmoothStill(solved, frameIndex, posterCamera),
    thumbnail: renderSmoothStill(solved, frameIndex, thumbnailCamera),
    sequence: drawSequence(solved),
  };
  for (const [name, canvas] of Object.entries(stills)) {
    await writeFile(
      path.join(outputDirectory, `${name}.webp`),
      await canvas.encode('webp', WEBP_QUALITY),
    );
  }
}

/**
 * Writes every media file of one entry. `clip.json` comes last, so an interrupted run stays stale.
 */
export async function writeClip(solved: SolvedMotion, outputDirectory: string): Promise<void> {
  const metadata = buildMetadata(solved);
  await mkdir(outputDirectory, { recursive: true });
  await writeStills(solved, outputDirectory);
  for (const view of VIEWS) {
    const videoPath = path.join(outputDirectory, `${view}.mp4`);
    if (solved.motion.views.includes(view)) await writeVideo(solved, view, videoPath);
    else await rm(videoPath, { force: true });
  }
  await writeFile(
    path.join(outputDirectory, 'clip.json'),
    `${JSON.stringify(metadata, null, 2)}\n`,
  );
}
