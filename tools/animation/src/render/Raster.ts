import type { ImageSize } from './Camera';

/** Four one-byte samples per pixel, so that one 32-bit comparison tests a pixel. */
const SAMPLES_X = 2;
const SAMPLES_Y = 2;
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
  /** A triangle whose nearness changes less than this per pixel is skipped. */
  minDepthGradient: number;
}

export function createPaint(colourIndex: number, mode: Paint['mode']): Paint {
  return { colourIndex, mode, minCoveredIndex: 0, depthBias: 0, minDepthGradient: 0 };
}

/** A supersampled z-buffer of flat-coloured triangles, with a palette of up to 256 colours. */
export class Raster {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly samples: Uint8Array;
  private readonly nearness: Float32Array;
  private readonly pixels: Int32Array;
  /** Little-endian RGBA. */
  private palette: number[] = [];

  constructor(readonly size: ImageSize) {
    this.columnCount = size.width * SAMPLES_X;
    this.rowCount = size.height * SAMPLES_Y;
    this.samples = new Uint8Array(this.columnCount * this.rowCount);
    this.pixels = new Int32Array(size.width * size.height);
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

  /**
   * Returns the palette index, `minIndex` or higher, of `colour` (0xRRGGBB), adding it if needed.
   */
  registerColour(colour: number, minIndex = 1): number {
    const packed = packColour(colour);
    const index = this.palette.indexOf(packed, minIndex);
    return index >= 0 ? index : this.palette.push(packed) - 1;
  }

  /**
   * Fills the triangle at the offsets `a`, `b`, `c` of `vertices`. Counter-clockwise is the front.
   */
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
    if (depthPerX ** 2 + depthPerY ** 2 < paint.minDepthGradient ** 2) return;
    const originDepth =
      vertices[a + 2] - paint.depthBias - depthPerX * vertices[a] - depthPerY * vertices[a + 1];

    let top = abY < 0 ? b : a;
    let bottom = abY < 0 ? a : b;
    if (vertices[c + 1] < vertices[top + 1]) top = c;
    else if (vertices[c + 1] > vertices[bottom + 1]) bottom = c;
    const middle = a + b + c - top - bottom;

    const longSlope = getEdgeSlope(vertices, top, bottom);
    const upperSlope = getEdgeSlope(vertices, top, middle);
    const lowerSlope = getEdgeSlope(vertices, middle, bottom);
    const middleX = vertices[middle];
    const middleY = vertices[middle + 1];
    const oppositeX = vertices[top] + longSlope * (middleY - vertices[top + 1]);

    const startRow = Math.max(0, Math.ceil(vertices[top + 1] * SAMPLES_Y) | 0);
    const endRow = Math.min(this.rowCount, Math.ceil(vertices[bottom + 1] * SAMPLES_Y) | 0);
    for (let row = startRow; row < endRow; row++) {
      const y = row / SAMPLES_Y;
      // Odd rows are shifted by half a sample, which doubles the shades of a steep edge.
      const shift = (row & 1) / 2;
      const longX = oppositeX + longSlope * (y - middleY);
      const shortX = middleX + (y < middleY ? upperSlope : lowerSlope) * (y - middleY);
      const longColumn = Math.ceil(longX * SAMPLES_X + shift) | 0;
      const shortColumn = Math.ceil(shortX * SAMPLES_X + shift) | 0;
      const start = Math.max(0, Math.min(longColumn, shortColumn));
      const end = Math.min(this.columnCount, Math.max(longColumn, shortColumn));
      if (start >= end) continue;
      const depth = originDepth + (depthPerX * (start - shift)) / SAMPLES_X + depthPerY * y;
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

  /** Returns the image as RGBA bytes, which the next call overwrites. */
  resolvePixels(): Uint8ClampedArray {
    const sampleRows = new Uint16Array(this.samples.buffer);
    for (let y = 0; y < this.size.height; y++) this.resolveRow(sampleRows, y);
    return new Uint8ClampedArray(this.pixels.buffer);
  }

  /** Averages only the pixels whose samples differ from those of their left neighbour. */
  private resolveRow(sampleRows: Uint16Array, y: number): void {
    const { pixels } = this;
    const { width } = this.size;
    const rowOffset = y * SAMPLES_Y * width;
    let previousSamples = 0;
    let colour = this.palette[BACKGROUND_INDEX];
    for (let x = 0, pixelIndex = y * width; x < width; x++, pixelIndex++) {
      const samples = sampleRows[rowOffset + x] | (sampleRows[rowOffset + width + x] << 16);
      if (samples !== previousSamples) {
        colour = this.averageSamples((rowOffset + x) * SAMPLES_X);
        previousSamples = samples;
      }
      pixels[pixelIndex] = colour;
    }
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

/** Returns the change of x per unit of y along the edge between two vertex offsets. */
function getEdgeSlope(vertices: Float64Array, upper: number, lower: number): number {
  const height = vertices[lower + 1] - vertices[upper + 1];
  return height > 0 ? (vertices[lower] - vertices[upper]) / height : 0;
}
