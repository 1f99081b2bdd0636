import type { Keyframe, Motion } from '../../src/motion';
import { BACKWARD_ROLL_ASSERTIONS, createRollToHands } from '../backward-rolls/backwardRoll';
import { holdKeyframe } from '../common/sequences';

const LONG_SIT: Keyframe = {
  duration: 0.65,
  contacts: ['seat', 'heel'],
  pose: { pitch: 345, spine: 38, hip: 72, ankle: 55, shoulder: 105, armSpread: 10 },
};
const [ON_BACK, ON_SHOULDERS] = createRollToHands({ hip: 84 }).map((keyframe): Keyframe => ({
  ...keyframe,
  label: undefined,
  duration: 0.55,
}));

export default {
  scene: [{ type: 'mat', start: -1.6, end: 1.1 }],
  views: ['side'],
  poster: 'hands plant',
  sequence: ['long sit', 'round back', 'hands plant', 'heels down'],
  keyframes: [
    ...holdKeyframe({ ...LONG_SIT, label: 'long sit' }),
    { ...ON_BACK, label: 'round back' },
    { ...ON_SHOULDERS, label: 'hands plant' },
    { ...ON_BACK, label: 'rock forward' },
    { ...LONG_SIT, label: 'heels down' },
    ON_BACK,
    ON_SHOULDERS,
    ON_BACK,
    ...holdKeyframe(LONG_SIT),
  ],
  assertions: [
    ...BACKWARD_ROLL_ASSERTIONS,
    { description: 'Knees stay straight', at: ['long sit', 'heels down'], measure: 'knee', max: 5 },
    {
      description: 'Feet pass over the face',
      at: 'hands plant',
      measure: ({ head, ankle }) => head.x - ankle.x,
      min: 0.1,
    },
  ],
} satisfies Motion;
