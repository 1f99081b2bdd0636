/** The degrees of freedom of a figure. Angles are in degrees and lengths in metres. */

export const SIDES = ['L', 'R'] as const;
export type Side = (typeof SIDES)[number];
/** The direction of each side along the body's z axis. */
export const SIDE_SIGNS = { L: -1, R: 1 } as const;

interface ChannelDefinition {
  /** The change that costs the solver one unit. The solver never changes a channel with 0. */
  compliance: number;
  min?: number;
  max?: number;
}

const AXIAL_CHANNELS = {
  x: { compliance: 0.012 },
  y: { compliance: 0.012 },
  z: { compliance: 0.012 },
  yaw: { compliance: 0 },
  pitch: { compliance: 3 },
  tilt: { compliance: 2 },
  twist: { compliance: 2 },
  spine: { compliance: 4, min: -70, max: 85 },
  sideBend: { compliance: 2, min: -40, max: 40 },
  spineTwist: { compliance: 3, min: -50, max: 50 },
  neck: { compliance: 4, min: -60, max: 85 },
  neckTurn: { compliance: 0, min: -75, max: 75 },
  boardDeflection: { compliance: 0 },
} satisfies Record<string, ChannelDefinition>;

const LIMB_CHANNELS = {
  shoulder: { compliance: 7, min: -110, max: 205 },
  armSpread: { compliance: 4, min: -25, max: 100 },
  armTurn: { compliance: 6, min: -95, max: 95 },
  shrug: { compliance: 0.006, min: -0.035, max: 0.035 },
  elbow: { compliance: 8, min: 0, max: 150 },
  pronation: { compliance: 20, min: -195, max: 120 },
  wrist: { compliance: 40, min: -80, max: 105 },
  wristSide: { compliance: 12, min: -45, max: 45 },
  fingers: { compliance: 0 },
  hip: { compliance: 6, min: -40, max: 150 },
  legSpread: { compliance: 2.5, min: -20, max: 130 },
  legTurn: { compliance: 4, min: -50, max: 65 },
  knee: { compliance: 8, min: 0, max: 155 },
  ankle: { compliance: 14, min: -42, max: 68 },
  ankleRoll: { compliance: 10, min: -25, max: 45 },
} satisfies Record<string, ChannelDefinition>;

export type AxialChannel = keyof typeof AXIAL_CHANNELS;
export type LimbChannel = keyof typeof LIMB_CHANNELS;
export type ChannelName = AxialChannel | `${LimbChannel}${Side | ''}`;

/** An omitted channel is 0. A limb channel takes one value for both sides or `[left, right]`. */
export type Pose = Partial<
  Record<Exclude<AxialChannel, 'x' | 'y' | 'z'>, number> &
    Record<LimbChannel, number | readonly [left: number, right: number]>
>;

/** One value per element of `CHANNELS`. The first `AXES.length` are the centre of mass. */
export type ChannelValues = number[];
export const AXES = ['x', 'y', 'z'] as const;

export interface Channel extends Required<ChannelDefinition> {
  index: number;
  name: string;
  baseName: string;
  side?: Side;
}

function listChannels(definitions: Record<string, ChannelDefinition>, side?: Side) {
  return Object.entries(definitions).map(([baseName, definition]) => ({
    name: baseName + (side ?? ''),
    baseName,
    side,
    compliance: definition.compliance,
    min: definition.min ?? -Infinity,
    max: definition.max ?? Infinity,
  }));
}

export const CHANNELS: Channel[] = [
  ...listChannels(AXIAL_CHANNELS),
  ...SIDES.flatMap((side) => listChannels(LIMB_CHANNELS, side)),
].map((channel, index) => ({ index, ...channel }));

function indexChannels<Name extends string>(side?: Side): Record<Name, number> {
  const channels = CHANNELS.filter((channel) => channel.side === side);
  const entries = channels.map(({ baseName, index }) => [baseName, index]);
  return Object.fromEntries(entries) as Record<Name, number>;
}

export const AXIAL_INDEX = indexChannels<AxialChannel>();
export const LIMB_INDEX = {
  L: indexChannels<LimbChannel>('L'),
  R: indexChannels<LimbChannel>('R'),
};

export function encodePose(pose: Pose): ChannelValues {
  for (const name of Object.keys(pose)) {
    if (!(name in AXIAL_CHANNELS || name in LIMB_CHANNELS)) {
      throw new Error(`Unknown pose channel "${name}"; write one side as [left, right]`);
    }
  }
  return CHANNELS.map(({ baseName, side }) => {
    const value = pose[baseName as keyof Pose] ?? 0;
    return typeof value === 'number' ? value : value[side === 'L' ? 0 : 1];
  });
}

const LATERAL_CHANNELS = ['yaw', 'tilt', 'twist', 'sideBend', 'spineTwist', 'neckTurn'];

/** Exchanges left and right. */
export function mirrorPose(pose: Pose): Pose {
  const entries = Object.entries(pose).map(([name, value]) => {
    if (typeof value !== 'number') return [name, value.toReversed()];
    return [name, LATERAL_CHANNELS.includes(name) ? -value : value];
  });
  return Object.fromEntries(entries);
}
