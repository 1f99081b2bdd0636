/** Locates motion files and their rendered output. */

import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Motion } from './motion';

const MOTION_SUFFIX = '.motion.ts';
const MOTION_DIRECTORY = path.join(import.meta.dirname, '../motions');
export const REVIEW_DIRECTORY = path.join(import.meta.dirname, '../review');
export const MEDIA_DIRECTORY = path.join(import.meta.dirname, '../../../server/content/media');

/** The content of `clip.json`. */
export interface ClipMetadata {
  defaultView: string;
  durationSec: number;
  /** Absent from a filmed clip. */
  motionHash?: string;
  keyframes: Record<string, number>;
}

function listMotionPaths(): string[] {
  const paths = readdirSync(MOTION_DIRECTORY, { recursive: true, encoding: 'utf8' });
  return paths.filter((filePath) => filePath.endsWith(MOTION_SUFFIX));
}

export function listMotionIds(): string[] {
  return listMotionPaths()
    .map((filePath) => path.basename(filePath, MOTION_SUFFIX))
    .sort();
}

export async function loadMotion(id: string): Promise<Motion> {
  const paths = listMotionPaths().filter(
    (filePath) => path.basename(filePath, MOTION_SUFFIX) === id,
  );
  if (paths.length !== 1) {
    throw new Error(`Expected one motions/*/${id}${MOTION_SUFFIX}, found ${paths.length}`);
  }
  const module = await import(pathToFileURL(path.join(MOTION_DIRECTORY, paths[0])).href);
  return module.default;
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)),
  );
}

/** Hashes the evaluated data that affects the picture, including imported poses and sequences. */
export function computeMotionHash(motion: Motion): string {
  const json = JSON.stringify({ ...motion, assertions: undefined }, sortObjectKeys);
  return createHash('sha256').update(json).digest('hex').slice(0, 16);
}

export function readClipMetadata(id: string): ClipMetadata | undefined {
  const clipPath = path.join(MEDIA_DIRECTORY, id, 'clip.json');
  return existsSync(clipPath) ? JSON.parse(readFileSync(clipPath, 'utf8')) : undefined;
}

export function getClipStatus(
  motion: Motion,
  clip: ClipMetadata | undefined,
): 'missing' | 'filmed' | 'stale' | 'current' {
  if (!clip) return 'missing';
  if (clip.motionHash === undefined) return 'filmed';
  return clip.motionHash === computeMotionHash(motion) ? 'current' : 'stale';
}
