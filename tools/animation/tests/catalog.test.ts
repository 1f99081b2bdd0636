import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import {
  computeMotionHash,
  getClipStatus,
  listMotionIds,
  loadMotion,
  MEDIA_DIRECTORY,
  readClipMetadata,
} from '../src/catalog';

import { createStillMotion } from './examples/support';

const MOTION = createStillMotion([], ['foot'], { hip: 10, knee: 10 });
const FILMED_CLIP = { defaultView: 'side', durationSec: 1, keyframes: {} };
const RENDERED_CLIP = { ...FILMED_CLIP, motionHash: computeMotionHash(MOTION) };
const library = await Promise.all(
  listMotionIds().map(async (id) => ({ id, motion: await loadMotion(id) })),
);

test('a changed angle makes a clip stale', () => {
  const changed = createStillMotion([], ['foot'], { hip: 11, knee: 10 });

  assert.equal(getClipStatus(changed, RENDERED_CLIP), 'stale');
});

test('reordered channels and new assertions leave a clip current', () => {
  const equivalent = createStillMotion([], ['foot'], { knee: 10, hip: 10 });
  equivalent.assertions.push({ description: 'Soft knees', at: 'start', measure: 'knee', min: 5 });

  assert.equal(getClipStatus(equivalent, RENDERED_CLIP), 'current');
});

test('a clip without a motion hash counts as filmed', () => {
  assert.equal(getClipStatus(MOTION, FILMED_CLIP), 'filmed');
});

test('no committed clip is missing or stale', () => {
  const outdated = library.filter(({ id, motion }) =>
    ['missing', 'stale'].includes(getClipStatus(motion, readClipMetadata(id))),
  );

  assert.deepEqual(
    outdated.map(({ id }) => id),
    [],
  );
});

test('every rendered clip has a motion file', () => {
  const renderedIds = readdirSync(MEDIA_DIRECTORY).filter((id) => readClipMetadata(id)?.motionHash);

  assert.deepEqual(
    renderedIds.filter((id) => !library.some((entry) => entry.id === id)),
    [],
  );
});

test('every motion has at least three technique assertions', () => {
  const incomplete = library.filter(({ motion }) => motion.assertions.length < 3);

  assert.deepEqual(
    incomplete.map(({ id }) => id),
    [],
  );
});

test('loading an unknown id names the expected file', async () => {
  await assert.rejects(loadMotion('mat-unknown'), /mat-unknown\.motion\.ts, found 0/);
});
