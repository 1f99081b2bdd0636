import { Vector3 } from 'three';

import { createRange, degToRad, spaceEvenly } from '../math/numbers';
import {
  type Bar,
  BAR_RADIUS_M,
  type Board,
  BOARD_HALF_WIDTH_M,
  type Box,
  getBoardHeight,
  getBoxFootprint,
  getMatFootprint,
  isFloorMat,
  type Mat,
  MAT_HALF_WIDTH_M,
  MAT_HEIGHT_M,
  PLATFORM_HALF_WIDTH_M,
  type Scenery,
  type Tyre,
  TYRE_RING_RADIUS_M,
  TYRE_TUBE_RADIUS_M,
  type Wall,
} from '../scene/scenery';

import {
  type BlockColours,
  buildBetween,
  buildBlock,
  buildCuboid,
  buildSides,
  createRectangle,
  type Face,
  joinRings,
  markAsBackdrop,
} from './faces';

const FLOOR_COLOUR = 0x18191c;
const MAT_COLOURS: BlockColours = { top: 0x2b2d32, side: 0x1f2125, end: 0x1b1c20 };
const RAISED_COLOURS: BlockColours = { top: 0x45484e, side: 0x2e3136, end: 0x222428 };
const PADDING_COLOURS: BlockColours = { top: 0x6b6e75, side: 0x55585f, end: 0x45484e };
const FRAME_COLOURS: BlockColours = { top: 0x55585f, side: 0x3a3d43, end: 0x2e3136 };
const GAP_COLOURS: BlockColours = { top: 0x141517, side: 0x141517, end: 0x141517 };
const BAR_COLOUR = 0x8a8d94;

const MAT_PANEL_LENGTH_M = 0.6;
const LAYER_GAP_M = 0.012;
const BOX_PADDING_HEIGHT_M = 0.12;
const BOX_TIER_HEIGHT_M = 0.135;
const BOX_EDGE_RADIUS_M = 0.03;
const BOARD_THICKNESS_M = 0.03;
const BAR_HALF_LENGTH_M = 0.9;
const POST_HALF_WIDTH_M = 0.026;
const WALL_SIZE_M = { thickness: 0.12, height: 2.4, halfWidth: 0.9 };

/** Floor tiles of 1 m, which show the speed of a run. */
export function buildFloor(start: number, end: number): Face[] {
  return createRange(Math.floor(start), Math.ceil(end)).map((x) => ({
    points: createRectangle(
      { start: x + 0.015, end: x + 1, halfWidth: MAT_HALF_WIDTH_M + 0.35 },
      0,
    ),
    colour: FLOOR_COLOUR,
    isBackdrop: true,
  }));
}

/**
 * Builds the sides of `layerCount` layers up to `height`, with a dark gap under each but the
 * first.
 */
function buildLayers(
  getRing: (y: number) => Vector3[],
  height: number,
  layerCount: number,
): Face[] {
  return buildBetween(spaceEvenly(0, height, layerCount + 1), (bottom, top, index) => {
    const gapTop = index === 0 ? bottom : bottom + LAYER_GAP_M;
    return [
      ...buildSides(getRing(bottom), getRing(gapTop), GAP_COLOURS),
      ...buildSides(getRing(gapTop), getRing(top), RAISED_COLOURS),
    ];
  });
}

function buildMat(mat: Mat): Face[] {
  const { start, end, height = MAT_HEIGHT_M, layers = 1 } = mat;
  const footprint = getMatFootprint(mat);
  if (!isFloorMat(mat)) {
    const top = { points: createRectangle(footprint, height), colour: RAISED_COLOURS.top };
    return [...buildLayers((y) => createRectangle(footprint, y), height, layers), top];
  }
  const panelCount = Math.round((end - start) / MAT_PANEL_LENGTH_M);
  const seams = spaceEvenly(start, end, panelCount + 1)
    .slice(1, -1)
    .map((x) => ({
      points: createRectangle({ ...footprint, start: x - 0.005, end: x + 0.005 }, height),
      colour: MAT_COLOURS.side,
    }));
  return markAsBackdrop([...buildCuboid(footprint, 0, height, MAT_COLOURS), ...seams]);
}

function buildBox(box: Box): Face[] {
  function getRing(y: number, inset = 0): Vector3[] {
    const { start, end, halfWidth } = getBoxFootprint(box, y);
    return createRectangle(
      { start: start + inset, end: end - inset, halfWidth: halfWidth - inset },
      y,
    );
  }
  const frameHeight = box.height - BOX_PADDING_HEIGHT_M;
  const edgeRings = [0, 30, 60, 90]
    .map(degToRad)
    .map((angle) =>
      getRing(
        box.height - BOX_EDGE_RADIUS_M * (1 - Math.sin(angle)),
        BOX_EDGE_RADIUS_M * (1 - Math.cos(angle)),
      ),
    );
  return [
    ...buildLayers(getRing, frameHeight, Math.max(1, Math.round(frameHeight / BOX_TIER_HEIGHT_M))),
    ...buildBetween([getRing(frameHeight), ...edgeRings], (lower, upper) =>
      buildSides(lower, upper, PADDING_COLOURS),
    ),
    { points: edgeRings[edgeRings.length - 1], colour: PADDING_COLOURS.top },
  ];
}

function buildBoard(board: Board, deflection: number): Face[] {
  const halfWidth = BOARD_HALF_WIDTH_M;
  const deck = buildBetween(spaceEvenly(board.start, board.end, 17), (start, end) => {
    const [lower, upper] = [BOARD_THICKNESS_M, 0].map((depth) =>
      createRectangle(
        { start, end, halfWidth },
        getBoardHeight(board, start, deflection) - depth,
        getBoardHeight(board, end, deflection) - depth,
      ),
    );
    return buildBlock(lower, upper, FRAME_COLOURS);
  });
  const springTop = getBoardHeight(board, board.end - 0.15, deflection) - BOARD_THICKNESS_M;
  const spring = buildSides(
    createRectangle({ start: board.end - 0.62, end: board.end - 0.5, halfWidth }, 0.022),
    createRectangle({ start: board.end - 0.22, end: board.end - 0.1, halfWidth }, springTop),
    FRAME_COLOURS,
  );
  return [...deck, ...spring, ...buildCuboid({ ...board, halfWidth }, 0, 0.022, MAT_COLOURS)];
}

function buildWall({ x }: Wall): Face[] {
  const { thickness, height, halfWidth } = WALL_SIZE_M;
  const start = x > 0 ? x : x - thickness;
  return markAsBackdrop(
    buildCuboid({ start, end: start + thickness, halfWidth }, 0, height, RAISED_COLOURS),
  );
}

function listCircleAngles(count: number): number[] {
  return spaceEvenly(0, 2 * Math.PI, count + 1).slice(0, -1);
}

function buildTyre({ x, height }: Tyre): Face[] {
  const centreY = height - TYRE_RING_RADIUS_M - TYRE_TUBE_RADIUS_M;
  const tubeAngles = listCircleAngles(20);
  const rings = spaceEvenly(-Math.PI, Math.PI, 61).map((ringAngle) =>
    tubeAngles.map((tubeAngle) => {
      const radius = TYRE_RING_RADIUS_M + TYRE_TUBE_RADIUS_M * Math.sin(tubeAngle);
      const y = Math.max(0, centreY + radius * Math.cos(ringAngle));
      return new Vector3(
        x + TYRE_TUBE_RADIUS_M * Math.cos(tubeAngle),
        y,
        radius * Math.sin(ringAngle),
      );
    }),
  );
  const faces = buildBetween(rings, (first, second, ringIndex) => {
    const treadColour = ringIndex % 2 === 0 ? PADDING_COLOURS.side : PADDING_COLOURS.end;
    return joinRings(first, second, (index) =>
      Math.sin(tubeAngles[index]) > 0.5 ? treadColour : RAISED_COLOURS.side,
    );
  });
  return faces.filter(({ points }) => points.some(({ y }) => y > 0));
}

function buildBar({ height }: Bar): Face[] {
  const ends = [-BAR_HALF_LENGTH_M, BAR_HALF_LENGTH_M];
  const [farRing, nearRing] = ends.map((z) =>
    listCircleAngles(16).map(
      (angle) =>
        new Vector3(BAR_RADIUS_M * Math.cos(angle), height + BAR_RADIUS_M * Math.sin(angle), z),
    ),
  );
  const footprint = {
    start: -POST_HALF_WIDTH_M,
    end: POST_HALF_WIDTH_M,
    halfWidth: POST_HALF_WIDTH_M,
  };
  const posts = ends.flatMap((z) => {
    const [lower, upper] = [0, height + 0.04].map((y) =>
      createRectangle(footprint, y).map((point) => point.setZ(point.z + z)),
    );
    return buildBlock(lower, upper, FRAME_COLOURS);
  });
  return [
    ...markAsBackdrop(posts),
    ...joinRings(farRing, nearRing, () => BAR_COLOUR),
    { points: nearRing, colour: FRAME_COLOURS.top },
  ];
}

export function buildScenery(item: Scenery, boardDeflection: number): Face[] {
  switch (item.type) {
    case 'mat':
      return buildMat(item);
    case 'slope': {
      const footprint = getMatFootprint(item);
      const top = createRectangle(footprint, item.startHeight, item.endHeight);
      return buildBlock(createRectangle(footprint, 0), top, RAISED_COLOURS);
    }
    case 'platform':
      return buildCuboid(
        { ...item, halfWidth: PLATFORM_HALF_WIDTH_M },
        0,
        item.height,
        RAISED_COLOURS,
      );
    case 'board':
      return buildBoard(item, boardDeflection);
    case 'box':
      return buildBox(item);
    case 'wall':
      return buildWall(item);
    case 'tyre':
      return buildTyre(item);
    case 'bar':
      return buildBar(item);
  }
}
