/** The physical checks: the limit of each, and what an author changes when it fails. */

interface Limit {
  max: number;
  unit: string;
  advice: string;
}

export const LIMITS = {
  slip: {
    max: 3,
    unit: 'mm',
    advice:
      'The limb cannot stay on its anchor. Release the contact earlier, move it nearer, or bend the limb.',
  },
  contactGap: {
    max: 10,
    unit: 'mm',
    advice:
      'The part cannot reach what it should touch. Change the pose, or move the part that is in the way.',
  },
  rollingSlip: {
    max: 100,
    unit: 'mm in 1 s',
    advice:
      'The body skids. Add a keyframe there, keep the turning speed even, or release hands and feet earlier.',
  },
  penetration: {
    max: 5,
    unit: 'mm',
    advice:
      'Add or change a keyframe so that the part passes clear. In flight, a longer duration raises the arc.',
  },
  selfPenetration: {
    max: 25,
    unit: 'mm',
    advice: 'Separate the parts with armSpread or legSpread, or move the partner.',
  },
  barCrossing: {
    max: 0,
    unit: 'bones',
    advice: 'The bone passes through the bar. Add a keyframe that takes it around the bar.',
  },
  jointExcess: {
    max: 2,
    unit: 'deg',
    advice:
      'The contacts force the joint out of its range. Change the neighbouring joints or release a contact.',
  },
  keyCorrection: {
    max: 15,
    unit: 'deg',
    advice:
      'The pose does not fit its contacts. Adopt the solved angles if they look right, or move the contact.',
  },
  jointAcceleration: {
    max: 10,
    unit: 'deg/frame²',
    advice:
      'The joint jerks. Lengthen the interval, or add a keyframe where the limb meets scenery or locks straight.',
  },
  peakForce: {
    max: 8,
    unit: 'body weights',
    advice:
      'The velocity changes too abruptly. Lengthen the contact, or match the speeds before and after it.',
  },
  tension: {
    max: 0.3,
    unit: 'body weights',
    advice:
      'The body accelerates downward faster than gravity. Lengthen the descent, or slow the rise before it.',
  },
  friction: {
    max: 0.5,
    unit: 'body weights',
    advice:
      'The horizontal speed changes more than friction allows. Even out vx with durations or contact positions.',
  },
  imbalance: {
    max: 30,
    unit: 'mm',
    advice:
      'The figure is still, but its centre of mass is outside its supports. Set balance: true or lean it.',
  },
  swingTorque: {
    max: 0.15,
    unit: 'm of lever arm',
    advice:
      'Gravity does not explain the swing. It must speed up while the centre of mass descends, slow down while it rises, and rest only at x = 0.',
  },
  flightGravity: {
    max: 0.1,
    unit: 'm/s²',
    advice:
      'The centre of mass leaves its parabola. Give the take-off and the landing a supporting contact.',
  },
  angularMomentumDrift: {
    max: 0.25,
    unit: 'm²/s',
    advice:
      'The spin changes in flight. Keep the limbs clear of scenery, change shape more slowly, and turn with twist.',
  },
} satisfies Record<string, Limit>;

export type CheckName = keyof typeof LIMITS;

export interface Measurement {
  check: CheckName;
  value: number;
  frameIndex: number;
  detail?: string;
}

export const MM_PER_M = 1000;
