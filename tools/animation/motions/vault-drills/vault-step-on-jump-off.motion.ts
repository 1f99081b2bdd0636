import type { Motion, Pose } from '../../src/motion';
import { STRETCH } from '../common/poses';
import { createRunStep, JOG_PACE } from '../common/running';

import { createLanding, JOINED_LANDING_ASSERTION, SOFT_LANDING_ASSERTION } from './phases';

const STEP: Pose = { pitch: 14, spine: 6, neck: -8, armSpread: 10, pronation: -70, fingers: 25 };

export default {
  scene: [
    { type: 'box', start: 0, end: 0.8, height: 0.3 },
    { type: 'mat', start: 0.83, end: 3, height: 0.08 },
  ],
  views: ['side'],
  poster: 'jump',
  sequence: ['spring', 'foot on', 'feet join', 'soft landing'],
  keyframes: [
    ...createRunStep('L', -2.81, JOG_PACE),
    ...createRunStep('R', -1.83, JOG_PACE),
    ...createRunStep('L', -0.85, JOG_PACE, 'spring'),
    {
      label: 'foot on',
      duration: 0.233,
      contacts: [{ type: 'ballR', x: 0.46 }],
      pose: {
        ...STEP,
        hip: [-4, 72],
        knee: [70, 66],
        ankle: [40, 0],
        shoulder: [25, -20],
        elbow: 65,
      },
    },
    {
      duration: 0.15,
      contacts: ['ballR'],
      pose: { ...STEP, hip: [40, 42], knee: [105, 56], ankle: [35, -18], shoulder: 45, elbow: 55 },
    },
    {
      label: 'jump',
      duration: 0.15,
      contacts: ['ballR'],
      pose: {
        ...STEP,
        pitch: 8,
        hip: [62, -6],
        knee: [80, 4],
        ankle: 36,
        shoulder: 130,
        elbow: 20,
      },
    },
    {
      label: 'feet join',
      duration: 0.25,
      contacts: [],
      pose: { ...STRETCH, pitch: 6, hip: 20, knee: 18, ankle: 48, shoulder: 150, armSpread: 20 },
    },
    ...createLanding(1.82, 0.22),
  ],
  assertions: [
    {
      description: 'The take-off is from one foot',
      at: 'spring',
      measure: ({ toeL, toeR }) => toeR.y - toeL.y,
      min: 0.1,
    },
    {
      description: 'The foot lands mid-box',
      at: 'foot on',
      measure: ({ toeR }) => toeR.x,
      min: 0.25,
      max: 0.55,
    },
    { description: 'The supporting leg extends', at: 'jump', measure: 'kneeR', max: 15 },
    JOINED_LANDING_ASSERTION,
    SOFT_LANDING_ASSERTION,
  ],
} satisfies Motion;
