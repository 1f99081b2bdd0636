import { type Canvas, createCanvas } from '@napi-rs/canvas';

import { TECHNIQUE_CHANNELS } from '../checks/joints';
import {
  clamp,
  computeSum,
  convertToFrames,
  createRange,
  findMaximum,
  FRAME_RATE_HZ,
  spaceEvenly,
} from '../math/numbers';
import { VIEWS } from '../motion';
import { fitCamera, getViewpoint } from '../render/Camera';
import { renderStill } from '../render/frame';
import { measureFigureBounds } from '../render/framing';
import { describeFrame } from '../solver/labels';
import type { SolvedFigure, SolvedMotion } from '../solver/types';

const COLUMN_COUNT = 7;
const MIN_FRAME_COUNT = 21;
const CELL_SIZE_PX = 200;
const CELL_MARGIN_RATIO = 1.14;
const MIN_VIEW_HEIGHT_M = 1.3;

export type TimeRange = [startSec: number, endSec: number];

function measurePoseChange({ frames }: SolvedFigure, start: number, end: number): number {
  return computeSum(
    TECHNIQUE_CHANNELS.map(({ index }) =>
      Math.abs(frames[end].values[index] - frames[start].values[index]),
    ),
  );
}

/**
 * Starts from the keyframes and bisects the interval with the largest change until the rows are
 * full.
 */
function selectFrames(figure: SolvedFigure): number[] {
  const indices = figure.keyframes.map(({ frameIndex }) => frameIndex);
  while (indices.length < MIN_FRAME_COUNT || indices.length % COLUMN_COUNT !== 0) {
    const position = findMaximum(createRange(1, indices.length), (index) =>
      measurePoseChange(figure, indices[index - 1], indices[index]),
    );
    indices.splice(position, 0, Math.round((indices[position - 1] + indices[position]) / 2));
  }
  return indices;
}

function sampleRange({ frames }: SolvedFigure, range: TimeRange): number[] {
  return spaceEvenly(...range, 2 * COLUMN_COUNT).map((time) =>
    clamp(convertToFrames(time), 0, frames.length - 1),
  );
}

/** Draws the keyframes and the frames between them, or else `range`, from both views. */
export function drawContactSheet(solved: SolvedMotion, range?: TimeRange): Canvas {
  const { motion, gymnast } = solved;
  const frameIndices = range ? sampleRange(gymnast, range) : selectFrames(gymnast);
  const cells = VIEWS.flatMap((view) => frameIndices.map((frameIndex) => ({ view, frameIndex })));
  const sheet = createCanvas(
    COLUMN_COUNT * CELL_SIZE_PX,
    (cells.length / COLUMN_COUNT) * CELL_SIZE_PX,
  );
  const context = sheet.getContext('2d');
  context.fillStyle = '#9C9B98';
  context.font = '12px "DejaVu Sans", sans-serif';
  context.fillRect(0, 0, sheet.width, sheet.height);

  for (const [index, { view, frameIndex }] of cells.entries()) {
    const viewpoint = getViewpoint(motion, view, gymnast.frames[frameIndex].values[0]);
    const bounds = measureFigureBounds(solved, frameIndex, viewpoint);
    const size = { width: CELL_SIZE_PX - 1, height: CELL_SIZE_PX - 1 };
    const camera = fitCamera(viewpoint, bounds, size, {
      marginRatio: CELL_MARGIN_RATIO,
      minViewHeight: MIN_VIEW_HEIGHT_M,
    });
    const x = (index % COLUMN_COUNT) * CELL_SIZE_PX;
    const y = Math.floor(index / COLUMN_COUNT) * CELL_SIZE_PX;
    context.drawImage(renderStill(solved, frameIndex, camera), x, y);
    const time = (frameIndex / FRAME_RATE_HZ).toFixed(2);
    context.fillText(`${time} ${describeFrame(gymnast, frameIndex)}`, x + 5, y + 15);
  }
  return sheet;
}
