import type { Motion, Pose } from '../../src/motion';
import { createBarScene, LOW_BAR_HEIGHT_M, OVERGRIP } from '../common/bar';
import { LANDING, TOUCHDOWN } from '../common/poses';
import { createFinish } from '../common/sequences';
import { CAST, CAST_ENTRY } from '../support-drills/cast';
import { measureAnkleGap } from '../support-drills/measures';

const LEFT_ARM_SUPPORT: Pose = { ...OVERGRIP, spine: 10, neck: -10, wrist: [50, 0] };

export default {
  scene: createBarScene(),
  views: ['oblique', 'side'],
  azimuths: { oblique: 65 },
  poster: 'legs over',
  sequence: ['cast', 'lean', 'legs over', 'release', 'land'],
  keyframes: [
    ...CAST_ENTRY,
    {
      label: 'cast',
      duration: 0.2,
      contacts: ['grip'],
      pose: {
        ...CAST,
        pitch: 78,
        tilt: -11,
        sideBend: 8,
        spine: 16,
        hip: 20,
        shoulder: 56,
        spineTwist: -4,
        armSpread: [-5, 14],
      },
    },
    {
      label: 'lean',
      duration: 0.22,
      contacts: ['gripL'],
      pose: {
        ...LEFT_ARM_SUPPORT,
        pitch: 73,
        tilt: -54,
        twist: 18,
        hip: 9,
        shoulder: [57, 60],
        armSpread: [16, 46],
        pronation: [31, 0],
        wristSide: [-25, 0],
      },
    },
    {
      label: 'legs over',
      duration: 0.18,
      contacts: ['gripL'],
      pose: {
        ...LEFT_ARM_SUPPORT,
        pitch: 30,
        tilt: -68,
        twist: 16,
        hip: 23,
        shoulder: [14, 33],
        armSpread: [30, 73],
        wristSide: [-31, 0],
        legSpread: [-7, 7],
      },
    },
    {
      label: 'release',
      duration: 0.17,
      contacts: ['gripL'],
      pose: {
        ...LEFT_ARM_SUPPORT,
        pitch: 8,
        tilt: -36,
        twist: 4,
        hip: 39,
        shoulder: [-10, 35],
        armSpread: [4, 77],
        wrist: [30, 0],
        wristSide: [-25, 0],
      },
    },
    {
      duration: 0.18,
      contacts: [
        { type: 'ballL', x: 0.62, z: -0.24 },
        { type: 'ballR', x: 0.62, z: -0.11 },
      ],
      pose: { ...TOUCHDOWN, pitch: 8, tilt: -4, hip: 30, shoulder: [20, 55], armSpread: 50 },
    },
    {
      label: 'land',
      duration: 0.23,
      contacts: ['foot'],
      balance: true,
      pose: { ...LANDING, pitch: 30, shoulder: 105, armSpread: 25 },
    },
    ...createFinish(),
  ],
  assertions: [
    {
      description: 'The cast lifts the hips',
      at: 'cast',
      measure: ({ hip }) => hip.y,
      min: LOW_BAR_HEIGHT_M + 0.35,
    },
    {
      description: 'The support arm is straight',
      at: ['cast', 'release'],
      measure: 'elbowL',
      max: 8,
    },
    {
      description: 'Legs stay together',
      at: ['cast', 'release'],
      measure: measureAnkleGap,
      max: 0.14,
    },
    {
      description: 'The lower foot clears the bar',
      at: ['lean', 'legs over'],
      measure: ({ ankleL }) => ankleL.y,
      min: LOW_BAR_HEIGHT_M + 0.1,
    },
    { description: 'Knees absorb the landing', at: 'land', measure: 'knee', min: 60 },
  ],
} satisfies Motion;
