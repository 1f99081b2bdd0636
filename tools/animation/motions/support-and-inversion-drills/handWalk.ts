import {
  type Assertion,
  type ContactSpec,
  type Keyframe,
  mirrorPose,
  type Pose,
  type Side,
} from '../../src/motion';
import { holdKeyframe } from '../common/sequences';

const HALF_STEP_SEC = 0.3;

export interface Step {
  /** 0 is the starting stance. */
  index: number;
  /** The side of the hand that moves ahead. */
  leadSide: Side;
  supportSide: Side;
}

export const STEPS: Step[] = [0, 1, 2, 3, 4, 5, 6].map((index) =>
  index % 2 === 0
    ? { index, leadSide: 'L', supportSide: 'R' }
    : { index, leadSide: 'R', supportSide: 'L' },
);

/** The poses are those of a step in which the left hand leads. */
export interface Gait {
  stepLength: number;
  swingPose: Pose;
  stancePose: Pose;
  getFootContacts: (step: Step) => { swing: ContactSpec[]; stance: ContactSpec[] };
}

/** Mirrors `pose`, in which the left side leads, if the right side leads in `step`. */
export function orientPose(pose: Pose, step: Step): Pose {
  return step.leadSide === 'L' ? pose : mirrorPose(pose);
}

function createStepKeyframes(gait: Gait, step: Step): Keyframe[] {
  const { index, leadSide, supportSide } = step;
  const { swing, stance } = gait.getFootContacts(step);
  const supportHand: ContactSpec = { type: `hand${supportSide}`, x: (index - 1) * gait.stepLength };
  const leadHand: ContactSpec = { type: `hand${leadSide}`, x: index * gait.stepLength };
  const lift: Keyframe = {
    label: `lift ${index}`,
    duration: HALF_STEP_SEC,
    contacts: [supportHand, ...swing],
    pose: orientPose(gait.swingPose, step),
  };
  const landing: Keyframe = {
    label: `step ${index}`,
    duration: HALF_STEP_SEC,
    contacts: [supportHand, leadHand, ...stance],
    pose: orientPose(gait.stancePose, step),
  };
  if (index === 0) return holdKeyframe(landing);
  return index === STEPS.length - 1 ? [lift, ...holdKeyframe(landing)] : [lift, landing];
}

/** A walk on alternating hands, with the labels `step 0`, `lift 1`, `step 1` and so on. */
export function createHandWalk(gait: Gait): Keyframe[] {
  return STEPS.flatMap((step) => createStepKeyframes(gait, step));
}

export const SUPPORT_ARM_ASSERTION: Assertion = {
  description: 'The supporting arm is straight',
  at: ['step 0', 'step 1'],
  measure: 'elbowL',
  max: 5,
};
