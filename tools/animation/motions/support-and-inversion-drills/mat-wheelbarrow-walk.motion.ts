import type { ContactSpec, Motion, PartnerKeyframe, Pose } from '../../src/motion';

import { createHandWalk, orientPose, type Step, STEPS, SUPPORT_ARM_ASSERTION } from './handWalk';

const STEP_LENGTH_M = 0.2;
const HAND_TO_PARTNER_FOOT_M = 1.1;
const PLANK: Pose = {
  pitch: 101,
  spine: 6,
  neck: -35,
  hip: 0,
  legSpread: 19,
  ankle: 50,
  armSpread: 2,
};
const CARRYING: Pose = {
  pitch: 14,
  spine: 6,
  neck: 5,
  shoulder: 22,
  elbow: 24,
  armSpread: 14,
  pronation: -90,
  fingers: 55,
};
const HOLD_LEGS: ContactSpec = { type: 'spot', target: 'shin', face: 'outer', along: 0.08 };

function createPartnerStep(step: Step): PartnerKeyframe[] {
  const { index, leadSide, supportSide } = step;
  const x = index * STEP_LENGTH_M - HAND_TO_PARTNER_FOOT_M;
  const contacts: ContactSpec[] = [{ type: `foot${supportSide}`, x: x - STEP_LENGTH_M }, HOLD_LEGS];
  const lift: PartnerKeyframe = {
    at: `lift ${index}`,
    contacts,
    pose: orientPose({ ...CARRYING, hip: [44, 27], knee: [58, 24], ankle: [-14, -11] }, step),
  };
  const landing: PartnerKeyframe = {
    at: `step ${index}`,
    contacts: [...contacts, { type: `foot${leadSide}`, x }],
    pose: orientPose({ ...CARRYING, hip: [34, 18], knee: 22, ankle: [-2, -18] }, step),
  };
  return index === 0 ? [landing] : [lift, landing];
}

export default {
  scene: [{ type: 'mat', start: -1.9, end: 1.8 }],
  views: ['side'],
  poster: 'step 3',
  sequence: ['step 0', 'lift 3', 'step 5'],
  keyframes: createHandWalk({
    stepLength: STEP_LENGTH_M,
    swingPose: { ...PLANK, shoulder: [84, 109], elbow: [58, 0], wrist: [45, 88] },
    stancePose: { ...PLANK, shoulder: [121, 97], wrist: [76, 100] },
    getFootContacts: () => ({ swing: [], stance: [] }),
  }),
  partners: [{ keyframes: STEPS.flatMap(createPartnerStep) }],
  assertions: [
    SUPPORT_ARM_ASSERTION,
    { description: 'The back does not sag', at: ['step 0', 'step 6'], measure: 'spine', min: 0 },
    {
      description: 'Legs are in line with the trunk',
      at: ['step 0', 'step 6'],
      measure: 'hip',
      min: -8,
      max: 8,
    },
    {
      description: 'Eyes look ahead of the hands',
      at: ['step 0', 'step 6'],
      measure: 'neck',
      max: -25,
    },
  ],
} satisfies Motion;
