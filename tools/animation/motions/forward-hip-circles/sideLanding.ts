import type { Assertion, Keyframe, Pose } from '../../src/motion';
import { LANDING, TOUCHDOWN } from '../common/poses';
import { holdKeyframe } from '../common/sequences';

/** Faces +z with the right forearm turned out toward the bar. */
const SIDE_ON: Pose = { twist: 90, armTurn: [0, 55], pronation: [0, 15] };

/** From the drop in front of the low bar to a stand. The right hand keeps its undergrip. */
export const SIDE_LANDING: Keyframe[] = [
  {
    label: 'drop',
    duration: 0.08,
    contacts: ['gripR'],
    pose: {
      ...TOUCHDOWN,
      ...SIDE_ON,
      pitch: -3,
      tilt: 17,
      twist: 86,
      hip: 28,
      knee: 22,
      shoulder: [45, 28],
      armSpread: [65, 14],
      armTurn: [0, 69],
      elbow: [0, 62],
      pronation: [0, -9],
      wristSide: [0, -17],
    },
  },
  {
    label: 'touchdown',
    duration: 0.07,
    contacts: ['gripR', { type: 'ballL', x: 0.69, z: 0.18 }, { type: 'ballR', x: 0.55, z: 0.18 }],
    pose: {
      ...TOUCHDOWN,
      ...SIDE_ON,
      pitch: -4,
      tilt: 12,
      hip: 28,
      shoulder: [50, 47],
      armSpread: [65, 25],
      elbow: [0, 83],
      armTurn: [0, 70],
    },
  },
  {
    label: 'land',
    duration: 0.23,
    contacts: ['gripR', { type: 'foot', heading: 90 }],
    balance: true,
    pose: {
      ...LANDING,
      ...SIDE_ON,
      tilt: 26,
      hip: 72,
      knee: 72,
      shoulder: [91, 69],
      armSpread: 58,
      elbow: [0, 62],
      spineTwist: 4,
      armTurn: [0, 77],
    },
  },
  ...holdKeyframe({
    label: 'finish',
    duration: 0.7,
    contacts: ['gripR', 'foot'],
    balance: true,
    pose: {
      ...SIDE_ON,
      tilt: 2,
      shoulder: [166, 31],
      armSpread: [45, 51],
      elbow: [0, 27],
      pronation: [0, -5],
    },
  }),
];

export const SIDE_LANDING_ASSERTIONS: Assertion[] = [
  {
    description: 'The landing is side-on to the bar',
    at: 'land',
    measure: ({ shoulderL, shoulderR }) => shoulderL.x - shoulderR.x,
    min: 0.25,
  },
  { description: 'Knees absorb the landing', at: 'land', measure: 'knee', min: 60 },
];
