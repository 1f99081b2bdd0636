import type { Keyframe, Motion } from '../../src/motion';
import { HANDSTAND, HANDSTAND_ENTRY, HANDSTAND_STEP_DOWN } from '../common/handstand';

/** Midway between the hands' x before the turn (1.42) and after it (1.56). */
const TURN_AXIS_X = 1.49;

/** Rotates `keyframe` by 180 degrees about the vertical line at `TURN_AXIS_X`. */
function rotateKeyframe(keyframe: Keyframe): Keyframe {
  const { contacts, pose } = keyframe;
  return {
    ...keyframe,
    contacts: contacts.map((contact) =>
      typeof contact === 'string' || contact.x === undefined
        ? contact
        : { ...contact, x: 2 * TURN_AXIS_X - contact.x },
    ),
    pose: { ...pose, pitch: 360 - (pose.pitch ?? 0), twist: 180 },
  };
}

export default {
  scene: [{ type: 'mat', start: -0.5, end: 3.5 }],
  views: ['side', 'oblique'],
  poster: 'quarter turn',
  sequence: ['kick', 'straight line', 'quarter turn', 'half turn', 'step down'],
  keyframes: [
    ...HANDSTAND_ENTRY,
    { label: 'straight line', duration: 0.45, contacts: ['hand'], balance: true, pose: HANDSTAND },
    {
      label: 'weight shift',
      duration: 0.3,
      contacts: ['hand'],
      pose: { ...HANDSTAND, pitch: 183, tilt: 5, twist: 10, armSpread: [-4, 10] },
    },
    {
      duration: 0.27,
      contacts: ['handL'],
      pose: {
        ...HANDSTAND,
        pitch: 180,
        tilt: 5,
        twist: 50,
        shrug: [0.025, -0.02],
        elbow: [0, 22],
        pronation: [40, 15],
        wrist: [88, 75],
      },
    },
    {
      label: 'quarter turn',
      duration: 0.27,
      contacts: ['handL', { type: 'handR', x: 1.58, z: -0.2, heading: -135 }],
      pose: { ...HANDSTAND, pitch: 180, twist: 90, pronation: [80, 45] },
    },
    {
      duration: 0.3,
      contacts: [{ type: 'handR', x: 1.565, z: -0.175, heading: -160 }],
      pose: {
        ...HANDSTAND,
        pitch: 183,
        tilt: 3,
        twist: 135,
        shrug: [-0.02, 0.025],
        elbow: [22, 0],
        pronation: [20, 25],
        wrist: [75, 88],
      },
    },
    {
      label: 'half turn',
      duration: 0.33,
      contacts: [
        { type: 'handL', x: 1.56, z: 0.15, heading: -180 },
        { type: 'handR', x: 1.56, z: -0.15, heading: -180 },
      ],
      balance: true,
      pose: { ...HANDSTAND, pitch: 181, twist: 180 },
    },
    rotateKeyframe({ duration: 0.25, contacts: ['hand'], balance: true, pose: HANDSTAND }),
    ...HANDSTAND_STEP_DOWN.map(rotateKeyframe),
  ],
  assertions: [
    {
      description: 'The body stays vertical in the turn',
      at: ['straight line', 'half turn'],
      measure: ({ ankle, shoulder }) => Math.hypot(ankle.x - shoulder.x, ankle.z - shoulder.z),
      max: 0.18,
    },
    {
      description: 'Weight moves toward the pivot arm',
      at: 'weight shift',
      measure: ({ centreOfMass, wrist }) => wrist.z - centreOfMass.z,
      min: 0.04,
    },
    {
      description: 'The pivot arm is straight',
      at: ['straight line', 'quarter turn'],
      measure: 'elbowL',
      max: 5,
    },
    {
      description: 'The hands have exchanged sides',
      at: 'half turn',
      measure: ({ wristL, wristR }) => wristL.z - wristR.z,
      min: 0.25,
    },
  ],
} satisfies Motion;
