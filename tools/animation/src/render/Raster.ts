import type { ImageSize } from './Camera';

/** Four one-byte samples per row of a pixel, so that one 32-bit comparison tests the row. */
const SAMPLES_X = 4;
const SAMPLES_Y = 3;
const REPEAT_BYTE = 0x01010101;
const OPAQUE = 0xff000000;
export const VERTEX_STRIDE = 3;
export const BACKGROUND_INDEX = 0;

export interface Paint {
  colourIndex: number;
  /**
   * `backdrop` fills front faces and ignores depth. `solid` tests and writes depth. `keyline`
   * fills back faces, and only over samples with a palette index of at least `minCoveredIndex`.
   */
  mode: 'backdrop' | 'solid' | 'keyline';
  minCoveredIndex: number;
  /** Subtracted from the nearness of each sample. */
  depthBias: number;
}

/** A supersampled z-buffer of flat-coloured triangles, with a palette of up to 256 colours. */
export class Raster {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly samples: Uint8Array;
  private readonly nearness: Float32Array;
  /** Little-endian RGBA. */
  private palette: number[] = [];

  constructor(readonly size: ImageSize) {
    this.columnCount = size.width * SAMPLES_X;
    this.rowCount = size.height * SAMPLES_Y;
    this.samples = new Uint8Array(this.columnCount * this.rowCount);
    this.nearness = new Float32Array(this.samples.length);
  }

  get colourCount(): number {
    return this.palette.length;
  }

  /** Starts an image. Without `background` (0xRRGGBB) it is transparent. */
  clear(background?: number): void {
    this.samples.fill(BACKGROUND_INDEX);
    this.nearness.fill(0);
    this.palette = [background === undefined ? 0 : packColour(background)];
  }

  /** Returns the palette index, `minIndex` or higher, of `colour` (0xRRGGBB), adding it if needed. */
  registerColour(colour: number, minIndex = 1): number {
    const packed = packColour(colour);
    const index = this.palette.indexOf(packed, minIndex);
    return index >= 0 ? index : this.palette.push(packed) - 1;
  }

  /** Fills the triangle at the offsets `a`, `b`, `c` of `vertices`. Counter-clockwise is the front. */
  fillTriangle(vertices: Float64Array, a: number, b: number, c: number, paint: Paint): void {
    const abX = vertices[b] - vertices[a];
    const abY = vertices[b + 1] - vertices[a + 1];
    const acX = vertices[c] - vertices[a];
    const acY = vertices[c + 1] - vertices[a + 1];
    const area = abX * acY - acX * abY;
    if ((paint.mode === 'keyline' ? area : -area) < 1e-9) return;

    const abDepth = vertices[b + 2] - vertices[a + 2];
    const acDepth = vertices[c + 2] - vertices[a + 2];
    const depthPerX = (abDepth * acY - acDepth * abY) / area;
    const depthPerY = (acDepth * abX - abDepth * acX) / area;
    const originDepth =
      vertices[a + 2] - paint.depthBias - depthPerX * vertices[a] - depthPerY * vertices[a + 1];

    let top = abY < 0 ? b : a;
    let bottom = abY < 0 ? a : b;
    if (vertices[c + 1] < vertices[top + 1]) top = c;
    else if (vertices[c + 1] > vertices[bottom + 1]) bottom = c;
    const middle = a + b + c - top - bottom;

    const endRow = Math.min(this.rowCount, Math.ceil(vertices[bottom + 1] * SAMPLES_Y));
    for (let row = Math.max(0, Math.ceil(vertices[top + 1] * SAMPLES_Y)); row < endRow; row++) {
      const y = row / SAMPLES_Y;
      const longX = intersectEdge(vertices, top, bottom, y);
      const shortX =
        y < vertices[middle + 1]
          ? intersectEdge(vertices, top, middle, y)
          : intersectEdge(vertices, middle, bottom, y);
      const start = Math.max(0, Math.ceil((longX < shortX ? longX : shortX) * SAMPLES_X) | 0);
      const end = Math.min(
        this.columnCount,
        Math.ceil((longX < shortX ? shortX : longX) * SAMPLES_X) | 0,
      );
      if (start >= end) continue;
      const depth = originDepth + (depthPerX * start) / SAMPLES_X + depthPerY * y;
      const rowOffset = (row * this.columnCount) | 0;
      this.fillSpan(rowOffset + start, rowOffset + end, depth, depthPerX / SAMPLES_X, paint);
    }
  }

  private fillSpan(
    start: number,
    end: number,
    startDepth: number,
    depthStep: number,
    paint: Paint,
  ): void {
    const { samples, nearness } = this;
    const { colourIndex, minCoveredIndex } = paint;
    if (paint.mode === 'backdrop') {
      samples.fill(colourIndex, start, end);
      return;
    }
    for (let index = start, depth = startDepth; index < end; index++, depth += depthStep) {
      if (depth > nearness[index] && samples[index] >= minCoveredIndex) {
        nearness[index] = depth;
        samples[index] = colourIndex;
      }
    }
  }

  /** Returns the image as RGBA bytes. */
  resolvePixels(): Uint8ClampedArray {
    const { width, height } = this.size;
    const sampleRows = new Int32Array(this.samples.buffer);
    const palette = Int32Array.from(this.palette);
    const pixels = new Int32Array(width * height);
    for (let y = 0; y < height; y++) {
      for (let x = 0, offset = y * SAMPLES_Y * width; x < width; x++, offset++) {
        const firstRow = sampleRows[offset];
        const colourIndex = firstRow & 0xff;
        const isUniform =
          firstRow === Math.imul(colourIndex, REPEAT_BYTE) &&
          firstRow === sampleRows[offset + width] &&
          firstRow === sampleRows[offset + 2 * width];
        pixels[y * width + x] = isUniform
          ? palette[colourIndex]
          : this.averageSamples(offset * SAMPLES_X);
      }
    }
    return new Uint8ClampedArray(pixels.buffer);
  }

  private averageSamples(origin: number): number {
    let red = 0;
    let green = 0;
    let blue = 0;
    let opaqueCount = 0;
    for (let row = 0; row < SAMPLES_Y; row++) {
      for (let column = 0; column < SAMPLES_X; column++) {
        const colour = this.palette[this.samples[origin + row * this.columnCount + column]];
        red += colour & 0xff;
        green += (colour >> 8) & 0xff;
        blue += (colour >> 16) & 0xff;
        if (colour !== 0) opaqueCount++;
      }
    }
    const alpha = (0xff * opaqueCount) / (SAMPLES_X * SAMPLES_Y);
    return (
      (red / opaqueCount) |
      ((green / opaqueCount) << 8) |
      ((blue / opaqueCount) << 16) |
      (alpha << 24)
    );
  }
}

function packColour(colour: number): number {
  return OPAQUE | ((colour & 0xff) << 16) | (colour & 0xff00) | (colour >> 16);
}

/** Returns the x at which the edge between two vertex offsets crosses `y`. */
function intersectEdge(vertices: Float64Array, upper: number, lower: number, y: number): number {
  const height = vertices[lower + 1] - vertices[upper + 1];
  const fraction = height > 0 ? (y - vertices[upper + 1]) / height : 0;
  return vertices[upper] + (vertices[lower] - vertices[upper]) * fraction;
}
