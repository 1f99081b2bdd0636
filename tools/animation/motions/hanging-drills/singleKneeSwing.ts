import type { Keyframe, Pose } from '../../src/motion';
import { SINGLE_KNEE_HOOK } from '../common/bar';
import { holdKeyframe } from '../common/sequences';

export const FREE_LEG_UP: Pose = {
  ...SINGLE_KNEE_HOOK,
  neck: 25,
  hip: [48, 84],
  knee: [0, 122],
  shoulder: 43,
};
export const FREE_LEG_DOWN: Pose = { ...FREE_LEG_UP, hip: [-15, 84] };
export const FREE_LEG_LEVEL: Pose = { ...FREE_LEG_UP, hip: [14, 84] };

/** Gives each keyframe the contacts of a hang from both hands and the right knee. */
export function addKneeHookContacts(keyframes: Omit<Keyframe, 'contacts'>[]): Keyframe[] {
  return keyframes.map((keyframe) => ({ ...keyframe, contacts: ['grip', 'barKneeR'] }));
}

/** Two keyframes: the figure passes under the bar and reaches `peak`, the end of that swing. */
export function createSingleKneeSwing(peak: Omit<Keyframe, 'contacts'>): Keyframe[] {
  const duration = peak.duration / 2;
  return addKneeHookContacts([
    { duration, pose: { ...FREE_LEG_LEVEL, pitch: -124 } },
    { ...peak, duration },
  ]);
}

/** Two keyframes of a still hang from both hands and the right knee. */
export function createSingleKneeHang(label: string, duration = 0): Keyframe[] {
  const pose = { ...FREE_LEG_LEVEL, pitch: -124 };
  return holdKeyframe({ label, duration, contacts: ['grip', 'barKneeR'], balance: true, pose });
}

/** From the still hang, with the label `knee hooked`, to the end of the first small swing. */
export const FIRST_LEG_LIFT: Keyframe[] = [
  ...createSingleKneeHang('knee hooked'),
  ...addKneeHookContacts([{ duration: 0.65, pose: { ...FREE_LEG_UP, pitch: -141 } }]),
];
