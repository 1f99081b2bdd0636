import type { Motion } from '../../src/motion';
import { createThickMatBarScene } from '../common/bar';
import { LANDING, TOUCHDOWN } from '../common/poses';
import { createFinish } from '../common/sequences';
import {
  addKneeHangContacts,
  createKneeHang,
  createKneeHangSwing,
  KNEE_HANG_BAR_HEIGHT_M,
  KNEE_HANG_CURL,
  KNEE_HANG_MIDSWING,
  KNEE_HANG_REACH,
} from '../hanging-drills/kneeHang';

export default {
  scene: createThickMatBarScene(KNEE_HANG_BAR_HEIGHT_M),
  views: ['side', 'oblique'],
  poster: 'chest high',
  sequence: ['curl', 'chest high', 'feet under', 'landing'],
  keyframes: [
    ...createKneeHang('hang', 0, 0.3),
    { duration: 0.68, contacts: ['barKnee'], pose: { ...KNEE_HANG_REACH, pitch: 160 } },
    ...createKneeHangSwing({ duration: 0.87, pose: { ...KNEE_HANG_CURL, pitch: 214 } }),
    ...createKneeHangSwing({
      label: 'reach',
      duration: 0.93,
      pose: { ...KNEE_HANG_REACH, pitch: 122 },
    }),
    ...createKneeHangSwing({ label: 'curl', duration: 1, pose: { ...KNEE_HANG_CURL, pitch: 254 } }),
    ...addKneeHangContacts([
      { duration: 0.48, pose: KNEE_HANG_MIDSWING },
      { label: 'chest high', duration: 0.33, pose: { ...KNEE_HANG_REACH, pitch: 106, knee: 118 } },
      {
        label: 'unhook',
        duration: 0.15,
        pose: { ...KNEE_HANG_REACH, pitch: 92, spine: -24, hip: 2, knee: 78, shoulder: 160 },
      },
    ]),
    {
      label: 'feet under',
      duration: 0.22,
      contacts: [],
      pose: { ...TOUCHDOWN, pitch: 68, spine: 0, neck: -25, hip: 80, knee: 90, shoulder: 135 },
    },
    {
      duration: 0.22,
      contacts: [{ type: 'ball', x: 0.6 }],
      pose: { ...TOUCHDOWN, pitch: 51, hip: 88, knee: 48, ankle: 10, shoulder: 125 },
    },
    {
      label: 'landing',
      duration: 0.18,
      contacts: ['foot'],
      balance: true,
      pose: { ...LANDING, pitch: 44, hip: 106, knee: 90 },
    },
    ...createFinish(),
  ],
  assertions: [
    {
      description: 'The knees stay hooked until the chest is high',
      at: ['hang', 'chest high'],
      measure: 'knee',
      min: 110,
    },
    {
      description: 'The chest is near bar height at the release',
      at: 'unhook',
      measure: ({ chest }) => chest.y - KNEE_HANG_BAR_HEIGHT_M,
      min: -0.12,
    },
    {
      description: 'The head stays above the hips in flight',
      at: ['unhook', 'landing'],
      measure: ({ head, hip }) => head.y - hip.y,
      min: 0,
    },
    { description: 'The knees bend on landing', at: 'landing', measure: 'knee', min: 65 },
  ],
} satisfies Motion;
