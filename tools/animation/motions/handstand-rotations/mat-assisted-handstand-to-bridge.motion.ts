import {
  type ContactSpec,
  mirrorPose,
  type Motion,
  type Partner,
  type PartnerKeyframe,
  type Pose,
} from '../../src/motion';
import { STAND } from '../common/poses';

import { createHandstandToBridge, HANDSTAND_TO_BRIDGE_ASSERTIONS } from './handstandToBridge';

/** The poses are those of the far spotter, who supports with the left hand. */
const KNEELING: Pose = {
  ...STAND,
  yaw: 90,
  pitch: 14,
  hip: 58,
  knee: 138,
  ankle: 62,
  legSpread: 8,
};
const READY: Pose = {
  ...KNEELING,
  shoulder: [35, 20],
  elbow: [95, 40],
  armSpread: [18, 6],
  neckTurn: 40,
};
const REACHING: Pose = {
  ...READY,
  neck: -20,
  neckTurn: 10,
  shoulder: [90, 20],
  elbow: [45, 40],
  armSpread: 6,
  pronation: [-90, -70],
};
const CARRYING: Pose = {
  ...REACHING,
  neck: -10,
  shoulder: [72, 20],
  elbow: [50, 40],
  pronation: [-135, -70],
};
const LOWERED: Pose = {
  ...CARRYING,
  neck: 0,
  neckTurn: -10,
  shoulder: [62, 20],
  elbow: [30, 40],
  armSpread: [24, 6],
  pronation: [-160, -70],
};

function createSpotter(position: 'far' | 'near'): Partner {
  const side = position === 'far' ? 'L' : 'R';
  const z = position === 'far' ? -0.34 : 0.34;
  const kneeling: ContactSpec[] = ['knee', 'ball'];
  // The two hands support different parts of the back, so that they do not overlap.
  const along = position === 'far' ? 0.12 : 0.26;
  const spotting: ContactSpec[] = [
    ...kneeling,
    { type: `spot${side}`, target: 'trunk', face: 'back', along },
  ];
  const keyframes: PartnerKeyframe[] = [
    {
      at: 0,
      contacts: [
        { type: `knee${side}`, x: position === 'far' ? 1.6 : 1.42, z },
        side === 'L' ? 'kneeR' : 'kneeL',
        'ball',
      ],
      pose: READY,
    },
    { at: 'kick', contacts: kneeling, pose: READY },
    { at: 'handstand', contacts: spotting, pose: REACHING },
    { at: 'shoulders back', contacts: spotting, pose: REACHING },
    { at: 'arch', contacts: spotting, pose: CARRYING },
    { at: 'feet land', contacts: spotting, pose: LOWERED },
    { at: 'bridge', contacts: spotting, pose: LOWERED },
  ];
  return {
    keyframes:
      position === 'far'
        ? keyframes
        : keyframes.map((keyframe) => ({ ...keyframe, pose: mirrorPose(keyframe.pose) })),
  };
}

export default {
  scene: [{ type: 'mat', start: -0.5, end: 3, halfWidth: 1 }],
  views: ['oblique', 'side'],
  azimuths: { oblique: 48, side: 25 },
  poster: 'arch',
  sequence: ['handstand', 'arch', 'bridge'],
  keyframes: createHandstandToBridge(1.7),
  partners: [createSpotter('far'), createSpotter('near')],
  assertions: HANDSTAND_TO_BRIDGE_ASSERTIONS,
} satisfies Motion;
