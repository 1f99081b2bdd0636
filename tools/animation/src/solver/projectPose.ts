import { Skeleton } from '../body/Skeleton';
import { AXES, type Channel, CHANNELS, type ChannelValues } from '../body/channels';
import { createCollisionConstraints } from '../contacts/collisions';
import { createContactConstraints } from '../contacts/constraints';
import type { Constraint, Contact, Environment } from '../contacts/types';
import { solveLeastSquares } from '../math/leastSquares';
import { clamp } from '../math/numbers';

const RANGE_WEIGHT_PER_DEG = 3;
const RANGE_WEIGHT_PER_M = 3000;
/** Below this flexion a knee or elbow stiffens, so that a limb authored straight stays straight. */
const HINGE_STIFFENING_DEG = 35;
const MIN_HINGE_COMPLIANCE_RATIO = 0.03;

export interface Projection {
  contacts: Contact[];
  environment: Environment;
  /** Compliance of the centre of mass along x, y and z, in metres. */
  rootCompliance: readonly number[];
  maxIterations: number;
  extraConstraints?: Constraint[];
}

function getJointCompliance({ baseName, compliance }: Channel, value: number): number {
  if (baseName !== 'knee' && baseName !== 'elbow') return compliance;
  return compliance * clamp(value / HINGE_STIFFENING_DEG, MIN_HINGE_COMPLIANCE_RATIO, 1);
}

function createRangeConstraints(values: ChannelValues): Constraint[] {
  const exceeded = CHANNELS.filter(
    ({ index, min, max }) => values[index] < min || values[index] > max,
  );
  return exceeded.map(({ index, baseName, min, max }) => {
    const limit = clamp(values[index], min, max);
    const weight = baseName === 'shrug' ? RANGE_WEIGHT_PER_M : RANGE_WEIGHT_PER_DEG;
    return (skeleton, rows) => rows.push(weight * (skeleton.values[index] - limit));
  });
}

function selectConstraints(
  skeleton: Skeleton,
  { contacts, environment, extraConstraints = [] }: Projection,
): Constraint[] {
  return [
    ...createContactConstraints(skeleton, contacts, environment),
    ...createCollisionConstraints(skeleton, environment.solids),
    ...createRangeConstraints(skeleton.values),
    ...extraConstraints,
  ];
}

/** Returns the pose nearest to `reference` that meets the contacts, joint ranges and collisions. */
export function projectPose(reference: ChannelValues, projection: Projection): ChannelValues {
  const freeChannels = CHANNELS.map((channel, index) => ({
    index,
    scale:
      index < AXES.length
        ? projection.rootCompliance[index]
        : getJointCompliance(channel, reference[index]),
  })).filter(({ scale }) => scale > 0);
  const skeleton = new Skeleton(reference);

  function applyOffsets(offsets: number[]): ChannelValues {
    const values = reference.slice();
    freeChannels.forEach(({ index, scale }, column) => (values[index] += offsets[column] * scale));
    return values;
  }

  function selectResiduals(initialOffsets: number[]) {
    const constraints = selectConstraints(
      skeleton.setPose(applyOffsets(initialOffsets)),
      projection,
    );
    return (offsets: number[]) => {
      const rows: number[] = [];
      skeleton.setPose(applyOffsets(offsets));
      for (const appendResiduals of constraints) appendResiduals(skeleton, rows);
      return rows;
    };
  }

  return applyOffsets(
    solveLeastSquares(selectResiduals, freeChannels.length, projection.maxIterations),
  );
}
