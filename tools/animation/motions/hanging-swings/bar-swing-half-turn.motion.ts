import type { Motion, Pose } from '../../src/motion';

import {
  ARCH,
  createLanding,
  HIGH_BAR_SCENE,
  HOLLOW,
  JUMP_TO_SWING,
  LONG_HANG,
  TOE_KICK,
} from './longHang';

/** The turn is about the right arm, which leaves that hand in undergrip. */
const TURNED: Pose = { twist: 180, pronation: [0, -180], armSpread: 4 };

export default {
  scene: HIGH_BAR_SCENE,
  views: ['side', 'oblique'],
  poster: 'turn',
  sequence: ['first downswing', 'toes lead', 'turn', 'regrasp', 'swing away'],
  keyframes: [
    ...JUMP_TO_SWING,
    {
      label: 'toes lead',
      duration: 0.28,
      contacts: ['grip'],
      pose: { ...LONG_HANG, pitch: -32, twist: 26, spineTwist: -22, spine: 4, hip: 16 },
    },
    {
      label: 'turn',
      duration: 0.27,
      contacts: ['gripR'],
      pose: {
        ...LONG_HANG,
        pitch: -39,
        twist: 110,
        spineTwist: -12,
        hip: 8,
        shoulder: [155, 178],
        elbow: [55, 0],
        armSpread: [6, -8],
        pronation: [0, -90],
      },
    },
    {
      label: 'regrasp',
      duration: 0.22,
      contacts: ['gripR', { type: 'gripL', z: 0.5 }],
      pose: { ...LONG_HANG, ...TURNED, pitch: -33, tilt: 3, twist: 172, hip: 4 },
    },
    { duration: 0.38, contacts: ['grip'], pose: { ...ARCH, ...TURNED, pitch: 3 } },
    {
      label: 'swing away',
      duration: 0.5,
      contacts: ['grip'],
      pose: { ...TOE_KICK, ...TURNED, pitch: 49 },
    },
    { duration: 0.52, contacts: ['grip'], pose: { ...LONG_HANG, ...TURNED, pitch: 5 } },
    { duration: 0.52, contacts: ['grip'], pose: { ...HOLLOW, ...TURNED, pitch: -24 } },
    ...createLanding(0.58, 0.28, { twist: 180, pitch: -20 }),
  ],
  assertions: [
    {
      description: 'The legs turn before the shoulders',
      at: 'toes lead',
      measure: 'spineTwist',
      max: -15,
    },
    {
      description: 'The turn is at the forward peak',
      at: 'turn',
      measure: ({ centreOfMass }) => centreOfMass.x,
      min: 0.6,
    },
    {
      description: 'The support arm stays straight',
      at: ['catch', 'swing away'],
      measure: 'elbowR',
      max: 8,
    },
    {
      description: 'The body faces the opposite way',
      at: ['regrasp', 'swing away'],
      measure: 'twist',
      min: 165,
    },
  ],
} satisfies Motion;
