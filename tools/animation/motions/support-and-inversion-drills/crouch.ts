import type { Pose } from '../../src/motion';

/** A crouch with flat hands about 0.45 m ahead of the balls of the feet. */
export const CROUCH: Pose = {
  pitch: 66,
  spine: 38,
  neck: -30,
  hip: 128,
  knee: 124,
  ankle: -24,
  shoulder: 108,
  armSpread: 2,
  wrist: 84,
};
/** The legs have extended from `CROUCH`, and the feet are about to leave the ground. */
export const LEG_PUSH: Pose = {
  ...CROUCH,
  pitch: 120,
  spine: 26,
  hip: 120,
  knee: 34,
  ankle: 25,
  shoulder: 140,
  wrist: 96,
};
/** Tucked on straight arms, with the hips nearly above the shoulders. */
export const TUCKED_SUPPORT: Pose = {
  ...LEG_PUSH,
  pitch: 148,
  spine: 18,
  hip: 110,
  knee: 120,
  ankle: 50,
  shoulder: 156,
  wrist: 100,
};
