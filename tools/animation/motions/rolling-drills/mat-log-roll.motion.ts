import type { Keyframe, Motion } from '../../src/motion';
import { STRETCH } from '../common/poses';
import { holdKeyframe } from '../common/sequences';

function createLyingKeyframe(label: string, twist: number, duration: number): Keyframe {
  return {
    label,
    duration,
    contacts: ['trunk'],
    pose: { ...STRETCH, armSpread: -5, shoulder: 176, yaw: 90, pitch: -90, twist },
  };
}

export default {
  scene: [{ type: 'mat', start: -0.8, end: 1.6, halfWidth: 1.25 }],
  views: ['oblique'],
  azimuths: { oblique: 50 },
  poster: 'first side',
  sequence: ['stretch', 'first side', 'front'],
  keyframes: [
    ...holdKeyframe(createLyingKeyframe('stretch', 0, 0), 0.5),
    createLyingKeyframe('first side', -90, 0.8),
    createLyingKeyframe('front', -180, 0.6),
    createLyingKeyframe('second side', -270, 0.6),
    ...holdKeyframe(createLyingKeyframe('finish', -360, 0.8)),
  ],
  assertions: [
    { description: 'Arms stay overhead', at: ['stretch', 'finish'], measure: 'shoulder', min: 160 },
    { description: 'Knees stay straight', at: ['stretch', 'finish'], measure: 'knee', max: 5 },
    {
      description: 'Legs stay together',
      at: ['stretch', 'finish'],
      measure: ({ ankleL, ankleR }) => ankleL.distanceTo(ankleR),
      max: 0.12,
    },
    {
      description: 'Shoulders and hips travel together',
      at: ['stretch', 'finish'],
      measure: ({ shoulder, hip }) => Math.abs(shoulder.x - hip.x),
      max: 0.05,
    },
  ],
} satisfies Motion;
