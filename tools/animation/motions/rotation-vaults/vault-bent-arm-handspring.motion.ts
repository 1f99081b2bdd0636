import type { Motion, Pose } from '../../src/motion';
import { HAND_SUPPORT } from '../common/poses';
import { RUN_PACE } from '../common/running';
import { createRunningTakeoff, SOFT_LANDING_ASSERTION, TAKEOFF } from '../vault-drills/phases';

import { createThickMatScene } from './scenes';
import { ARCHED_FLIGHT_ASSERTIONS, ARCHED_PUSH, createSpringLanding } from './springVault';

const BOARD_END_M = -0.5;
const BOX_HEIGHT_M = 0.7;
const BENT_ARM_SUPPORT: Pose = { ...HAND_SUPPORT, neck: -32, elbow: 62, armSpread: 12, wrist: 70 };

export default {
  scene: createThickMatScene({ boardEnd: BOARD_END_M, height: BOX_HEIGHT_M, length: 0.8 }),
  views: ['side', 'oblique'],
  poster: 'hips pass',
  sequence: ['take-off', 'bent arms', 'flight', 'soft landing'],
  keyframes: [
    ...createRunningTakeoff(BOARD_END_M, RUN_PACE, { ...TAKEOFF, pitch: 34, spine: 12, hip: 28 }),
    {
      label: 'hands on',
      duration: 0.233,
      contacts: [{ type: 'hand', x: 0.5 }],
      pose: {
        ...HAND_SUPPORT,
        pitch: 118,
        spine: 14,
        hip: 45,
        shoulder: 150,
        elbow: 12,
        wrist: 60,
      },
    },
    {
      label: 'bent arms',
      duration: 0.2,
      contacts: ['hand'],
      pose: { ...BENT_ARM_SUPPORT, pitch: 160, spine: 10, hip: 56, shoulder: 135 },
    },
    {
      label: 'hips pass',
      duration: 0.133,
      contacts: ['hand'],
      pose: { ...BENT_ARM_SUPPORT, pitch: 188, spine: 2, hip: 46, shoulder: 146 },
    },
    {
      label: 'push',
      duration: 0.183,
      contacts: ['hand'],
      pose: { ...ARCHED_PUSH, pitch: 224, spine: -26, elbow: 6 },
    },
    ...createSpringLanding(1.58, 0.383, -26),
  ],
  assertions: [
    {
      description: 'Elbows are bent in the inverted support',
      at: ['bent arms', 'hips pass'],
      measure: 'elbow',
      min: 45,
    },
    {
      description: 'Head stays clear of the box',
      at: ['hands on', 'push'],
      measure: ({ head }) => head.y - BOX_HEIGHT_M,
      min: 0.18,
    },
    {
      description: 'Hips pass the hands before the extension',
      at: 'hips pass',
      measure: ({ hip, wrist }) => hip.x - wrist.x,
      min: 0.08,
    },
    ...ARCHED_FLIGHT_ASSERTIONS,
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
