import type { ContactSpec, Motion, PartnerKeyframe, Pose } from '../../src/motion';
import { STAND } from '../common/poses';

import { createHandstandRoll, HANDSTAND_ROLL_ASSERTIONS } from './handstandRoll';

const STANCE: Pose = { ...STAND, yaw: 90, pitch: 5, hip: 14, knee: 16, ankle: -7, legSpread: 12 };
const ARMS_READY: Pose = { shoulder: 20, elbow: 110, armSpread: 24, armTurn: 30 };
const HOLDING: Pose = { spineTwist: 20, shoulder: 78, elbow: 45 };
const LEADING_THIGH_HOLD: ContactSpec[] = [
  'foot',
  { type: 'spotL', target: 'thighR', face: 'back', along: 0.32 },
];
/** Both hands hold the near thigh, because an arm across both legs would block the roll. */
const THIGH_HOLD: ContactSpec[] = [
  'foot',
  { type: 'spotL', target: 'thighL', face: 'back', along: 0.32 },
  { type: 'spotR', target: 'thighL', face: 'front', along: 0.32 },
];

function createSpotterKeyframe(
  at: PartnerKeyframe['at'],
  pose: Pose,
  contacts: ContactSpec[] = ['foot'],
): PartnerKeyframe {
  return { at, contacts, balance: true, pose: { ...STANCE, ...pose } };
}

export default {
  scene: [{ type: 'mat', start: -0.5, end: 3.4, halfWidth: 0.75 }],
  views: ['oblique', 'side'],
  poster: 'chin in',
  sequence: ['hands down', 'handstand', 'shoulders down', 'reach forward'],
  keyframes: createHandstandRoll({ holdSec: 0.6, descentSec: 0.9 }),
  partners: [
    {
      keyframes: [
        createSpotterKeyframe(0, { ...ARMS_READY, neckTurn: 50 }, [
          { type: 'footL', x: 1.88, z: -0.42 },
          'footR',
        ]),
        createSpotterKeyframe('hands down', { ...ARMS_READY, neckTurn: 40 }),
        createSpotterKeyframe(
          'split',
          {
            pitch: 9,
            hip: 18,
            spineTwist: 38,
            shoulder: [100, 25],
            elbow: [15, 110],
            armSpread: [0, 18],
            armTurn: [0, 20],
          },
          LEADING_THIGH_HOLD,
        ),
        createSpotterKeyframe('handstand', HOLDING, THIGH_HOLD),
        createSpotterKeyframe('hold', HOLDING, THIGH_HOLD),
        createSpotterKeyframe('tip', { shoulder: 72, elbow: 58 }, THIGH_HOLD),
        createSpotterKeyframe(
          'shoulders down',
          {
            pitch: 20,
            spine: 8,
            hip: 62,
            knee: 70,
            ankle: -28,
            spineTwist: -24,
            shoulder: 76,
            elbow: 20,
          },
          THIGH_HOLD,
        ),
        createSpotterKeyframe('round back', {
          pitch: 16,
          hip: 54,
          knee: 64,
          ankle: -26,
          spineTwist: -24,
          neck: 10,
          shoulder: 25,
          elbow: 80,
          armSpread: 24,
          armTurn: 30,
        }),
        createSpotterKeyframe('finish', { neckTurn: -50 }),
      ],
    },
  ],
  assertions: HANDSTAND_ROLL_ASSERTIONS,
} satisfies Motion;
