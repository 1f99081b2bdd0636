import type { Assertion, Keyframe } from '../../src/motion';
import { HANDSTAND, HANDSTAND_ENTRY } from '../common/handstand';
import {
  createBridgeLanding,
  createHeadClearanceAssertion,
} from '../support-and-inversion-drills/bridge';

/** From standing to a held bridge. `timeScale` multiplies the durations of the descent. */
export function createHandstandToBridge(timeScale = 1): Keyframe[] {
  return [
    ...HANDSTAND_ENTRY,
    { label: 'handstand', duration: 0.45, contacts: ['hand'], pose: HANDSTAND },
    {
      label: 'shoulders back',
      duration: 0.55 * timeScale,
      contacts: ['hand'],
      pose: {
        ...HANDSTAND,
        pitch: 214,
        spine: -40,
        neck: -44,
        hip: -20,
        knee: 8,
        shoulder: 184,
        wrist: 80,
      },
    },
    {
      label: 'arch',
      duration: 0.4 * timeScale,
      contacts: ['hand'],
      pose: {
        ...HANDSTAND,
        pitch: 250,
        spine: -61,
        neck: -56,
        hip: -30,
        knee: 36,
        legSpread: 4,
        shoulder: 197,
        wrist: 82,
      },
    },
    ...createBridgeLanding(1.42, 0.3 * timeScale),
  ];
}

export const HANDSTAND_TO_BRIDGE_ASSERTIONS: Assertion[] = [
  { description: 'Elbows stay straight', at: ['hands down', 'bridge'], measure: 'elbow', max: 5 },
  { description: 'Eyes stay on the hands', at: ['handstand', 'bridge'], measure: 'neck', max: -18 },
  createHeadClearanceAssertion(['handstand', 'bridge']),
];
