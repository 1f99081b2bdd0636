import type { ContactSpec, Pose } from '../../src/motion';

export const TRIPOD_CONTACTS: ContactSpec[] = ['hand', 'head'];

export const HEADSTAND: Pose = {
  pitch: 181,
  neck: -11,
  ankle: 60,
  shoulder: 92,
  elbow: 86,
  armSpread: 10,
  armTurn: -8,
  wrist: 88,
};
export const TUCKED_HEADSTAND: Pose = {
  ...HEADSTAND,
  pitch: 180,
  spine: 6,
  neck: -15,
  hip: 118,
  knee: 135,
  shoulder: 98,
};
