import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { STAND } from '../motions/common/poses';
import { computeMotionHash, loadMotion } from '../src/catalog';
import { VIEWS } from '../src/motion';
import { writeClip } from '../src/output/clip';
import { createPaint, Raster } from '../src/render/Raster';
import { measureFigureBounds, planCameras } from '../src/render/framing';
import { getLabelFrameIndex } from '../src/solver/labels';
import { solveMotion } from '../src/solver/solveMotion';

import { createStillMotion, MAT } from './examples/support';

const roll = solveMotion(await loadMotion('mat-forward-roll'));

test('the nearer triangle covers one that is drawn later', () => {
  const raster = new Raster({ width: 1, height: 1 });
  raster.clear();
  for (const [colour, nearness] of [
    [0xff0000, 2],
    [0x0000ff, 1],
  ]) {
    const vertices = Float64Array.of(-1, -1, nearness, -1, 9, nearness, 9, -1, nearness);
    raster.fillTriangle(vertices, 0, 3, 6, createPaint(raster.registerColour(colour), 'solid'));
  }

  assert.deepEqual([...raster.resolvePixels()], [255, 0, 0, 255]);
});

for (const view of VIEWS) {
  test(`the ${view} camera never crops the gymnast`, () => {
    const croppingCameras = planCameras(roll, view).filter(
      ({ viewpoint, centre, scale, size }, frameIndex) => {
        const { min, max } = measureFigureBounds(roll, frameIndex, viewpoint);
        return [min, max].some(
          ({ x, y }) =>
            2 * scale * Math.abs(x - centre.x) > size.width ||
            2 * scale * Math.abs(y - centre.y) > size.height,
        );
      },
    );

    assert.equal(croppingCameras.length, 0);
  });
}

test('a roll fills more than half of the image height', () => {
  const frameIndex = getLabelFrameIndex(roll.gymnast, 'back of head');
  const { viewpoint, scale, size } = planCameras(roll, 'side')[frameIndex];
  const { min, max } = measureFigureBounds(roll, frameIndex, viewpoint);

  assert.ok(scale * (max.y - min.y) > size.height / 2);
});

test('a clip has its video, stills and label times', async (context) => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'kotsu-clip-'));
  context.after(() => rm(outputDirectory, { recursive: true }));
  const motion = createStillMotion([MAT], ['foot'], STAND);

  await writeClip(solveMotion(motion), outputDirectory);

  assert.deepEqual((await readdir(outputDirectory)).sort(), [
    'clip.json',
    'poster.webp',
    'sequence.webp',
    'side.mp4',
    'thumbnail.webp',
  ]);
  assert.deepEqual(JSON.parse(await readFile(path.join(outputDirectory, 'clip.json'), 'utf8')), {
    defaultView: 'side',
    durationSec: 0.517,
    motionHash: computeMotionHash(motion),
    keyframes: { start: 0 },
  });
});
