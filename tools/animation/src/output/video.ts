import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';

import { FRAME_RATE_HZ } from '../math/numbers';
import type { View } from '../motion';
import { Raster } from '../render/Raster';
import { renderFrame } from '../render/frame';
import { planCameras, VIDEO_SIZE } from '../render/framing';
import type { SolvedMotion } from '../solver/types';

/** A keyframe every quarter of a second keeps seeking and frame stepping quick. */
const GOP_FRAMES = 15;
const CONSTANT_RATE_FACTOR = 24;
/** Caps the bit rate of a long clip, so that the whole library stays within 60 MB. */
const MAX_VIDEO_BITS = 8 * 330_000;

function listEncoderArguments(frameCount: number, outputPath: string): string[] {
  const maxBitRate = Math.round((MAX_VIDEO_BITS * FRAME_RATE_HZ) / frameCount);
  const options = [
    '-v error -y',
    `-f rawvideo -pix_fmt rgba -s ${VIDEO_SIZE.width}x${VIDEO_SIZE.height} -r ${FRAME_RATE_HZ} -i -`,
    '-vf scale=out_color_matrix=bt709:flags=area -filter_threads 1 -pix_fmt yuv420p',
    '-colorspace bt709 -color_primaries bt709 -color_trc bt709',
    `-c:v libx264 -threads 1 -preset veryfast -tune animation -g ${GOP_FRAMES} -bf 0`,
    `-crf ${CONSTANT_RATE_FACTOR} -maxrate ${maxBitRate} -bufsize ${MAX_VIDEO_BITS / 5}`,
    '-movflags +faststart',
  ];
  return [...options.flatMap((group) => group.split(' ')), outputPath];
}

async function writeFrames(solved: SolvedMotion, view: View, output: Writable): Promise<void> {
  const writeChunk = promisify<Buffer, void>(output.write.bind(output));
  const raster = new Raster(VIDEO_SIZE);
  for (const [frameIndex, camera] of planCameras(solved, view).entries()) {
    const pixels = renderFrame(raster, solved, frameIndex, camera);
    // The next frame overwrites `pixels`, so the write must complete first.
    await writeChunk(Buffer.from(pixels.buffer));
  }
  output.end();
}

export async function writeVideo(
  solved: SolvedMotion,
  view: View,
  outputPath: string,
): Promise<void> {
  const encoder = spawn('ffmpeg', listEncoderArguments(solved.gymnast.frames.length, outputPath), {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([
    once(encoder, 'close'),
    finished(encoder.stdin),
    writeFrames(solved, view, encoder.stdin),
  ]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} for ${outputPath}`);
}
