import type { ContactSpec, Motion, Pose } from '../../src/motion';
import { HANDSTAND, HANDSTAND_ENTRY, HANDSTAND_STEP_DOWN } from '../common/handstand';
import { STAND } from '../common/poses';

const SPOTTER: Pose = { ...STAND, yaw: 90, pitch: 4, hip: 10, knee: 12, ankle: -6, legSpread: 10 };
const READY: Pose = { ...SPOTTER, shoulder: 25, elbow: 105, armSpread: 22, armTurn: 25 };
const HOLDING: Pose = { ...SPOTTER, shoulder: [84, 70], elbow: [25, 62], neck: -10 };
const CATCHING: Pose = {
  ...HOLDING,
  shoulder: [84, 25],
  elbow: [25, 115],
  armSpread: [0, 20],
  armTurn: [0, 25],
};
/** The left hand stops the leading leg before it passes the vertical. */
const CATCHING_CONTACTS: ContactSpec[] = [
  'foot',
  { type: 'spotL', target: 'thighR', face: 'back', along: 0.3 },
];
const HOLDING_CONTACTS: ContactSpec[] = [
  ...CATCHING_CONTACTS,
  { type: 'spotR', target: 'thighL', face: 'front', along: 0.3 },
];

export default {
  scene: [{ type: 'mat', start: -0.5, end: 2.5, halfWidth: 0.75 }],
  views: ['oblique', 'side'],
  poster: 'straight line',
  sequence: ['lunge', 'hands down', 'straight line', 'step down'],
  keyframes: [
    ...HANDSTAND_ENTRY,
    { label: 'straight line', duration: 0.45, contacts: ['hand'], balance: true, pose: HANDSTAND },
    { label: 'hold', duration: 1, contacts: ['hand'], balance: true, pose: HANDSTAND },
    ...HANDSTAND_STEP_DOWN,
  ],
  partners: [
    {
      keyframes: [
        {
          at: 0,
          contacts: [{ type: 'footL', x: 1.6, z: -0.37 }, 'footR'],
          balance: true,
          pose: { ...READY, neckTurn: 50 },
        },
        {
          at: 'hands down',
          contacts: ['foot'],
          balance: true,
          pose: { ...CATCHING, neckTurn: 35 },
        },
        { at: 'split', contacts: CATCHING_CONTACTS, balance: true, pose: CATCHING },
        { at: 'straight line', contacts: HOLDING_CONTACTS, balance: true, pose: HOLDING },
        { at: 'hold', contacts: HOLDING_CONTACTS, balance: true, pose: HOLDING },
        { at: 'leg lowers', contacts: CATCHING_CONTACTS, balance: true, pose: CATCHING },
        { at: 'finish', contacts: ['foot'], balance: true, pose: { ...SPOTTER, neckTurn: 45 } },
      ],
    },
  ],
  assertions: [
    {
      description: 'Arms are by the ears in the lunge',
      at: 'lunge',
      measure: 'shoulder',
      min: 160,
    },
    {
      description: 'Elbows stay straight',
      at: ['hands down', 'step down'],
      measure: 'elbow',
      max: 5,
    },
    {
      description: 'Ankles are above the wrists',
      at: ['straight line', 'hold'],
      measure: ({ ankle, wrist }) => Math.abs(ankle.x - wrist.x),
      max: 0.12,
    },
    {
      description: 'One foot lands first',
      at: 'step down',
      measure: ({ toeL, toeR }) => toeR.y - toeL.y,
      min: 0.8,
    },
  ],
} satisfies Motion;
