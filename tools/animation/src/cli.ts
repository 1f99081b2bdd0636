import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  getClipStatus,
  listMotionIds,
  loadMotion,
  MEDIA_DIRECTORY,
  readClipMetadata,
  REVIEW_DIRECTORY,
} from './catalog';
import { checkMotion } from './checks/checkMotion';
import { writeClip } from './output/clip';
import { drawContactSheet, type TimeRange } from './review/contactSheet';
import { retimeMotion } from './review/retime';
import { formatDurationChanges, formatTrace } from './review/trace';
import { solveMotion } from './solver/solveMotion';
import type { SolvedMotion } from './solver/types';

const USAGE = `Usage: review [id...] [--range START,END] [--retime]
       render [id...] [--force]`;
const SHEET_JPEG_QUALITY = 88;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { range: { type: 'string' }, retime: { type: 'boolean' }, force: { type: 'boolean' } },
});

function parseRange(text: string): TimeRange {
  const [start, end] = text.split(',').map(Number);
  if (!(start < end)) throw new Error(`--range expects START,END in seconds, got "${text}"`);
  return [start, end];
}

function assertChecksPass(solved: SolvedMotion): void {
  const failures = checkMotion(solved);
  for (const failure of failures) console.log(`FAIL ${failure}`);
  if (failures.length > 0) throw new Error(`failed checks: ${failures.length}`);
}

function printRetiming(solved: SolvedMotion): void {
  const retimed = retimeMotion(solved);
  console.log(`Suggested durations: ${formatDurationChanges(solved.motion, retimed.motion)}`);
  const failures = checkMotion(retimed);
  console.log(`With those durations: ${failures.join('\n  ') || 'all checks pass'}`);
}

async function reviewMotion(id: string): Promise<string> {
  const range = options.range === undefined ? undefined : parseRange(options.range);
  const solved = solveMotion(await loadMotion(id));
  console.log([solved.gymnast, ...solved.partners].map(formatTrace).join('\nPartner:\n'));
  const sheetPath = path.join(REVIEW_DIRECTORY, `${id}.jpg`);
  await mkdir(REVIEW_DIRECTORY, { recursive: true });
  await writeFile(
    sheetPath,
    await drawContactSheet(solved, range).encode('jpeg', SHEET_JPEG_QUALITY),
  );
  console.log(`Contact sheet: ${sheetPath}`);
  if (options.retime && checkMotion(solved).length > 0) printRetiming(solved);
  assertChecksPass(solved);
  return 'all checks pass';
}

async function renderMotion(id: string): Promise<string> {
  const motion = await loadMotion(id);
  const status = getClipStatus(motion, readClipMetadata(id));
  if (status === 'filmed' || (status === 'current' && !options.force))
    return `skipped, the clip is ${status}`;
  const solved = solveMotion(motion);
  assertChecksPass(solved);
  await writeClip(solved, path.join(MEDIA_DIRECTORY, id));
  return 'rendered';
}

async function processMotions(
  ids: string[],
  processMotion: (id: string) => Promise<string>,
): Promise<void> {
  for (const [index, id] of ids.entries()) {
    console.log(`[${index + 1}/${ids.length}] ${id}`);
    const startTime = performance.now();
    try {
      const outcome = await processMotion(id);
      console.log(`${id}: ${outcome} (${((performance.now() - startTime) / 1000).toFixed(1)} s)`);
    } catch (error) {
      console.log(`${id}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
}

const [command, ...requestedIds] = positionals;
if (command === 'review' || command === 'render') {
  const ids = requestedIds.length > 0 ? requestedIds : listMotionIds();
  await processMotions(ids, command === 'review' ? reviewMotion : renderMotion);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
