import type { ChannelValues } from '../body/channels';
import type { Contact, Environment } from '../contacts/types';
import type { Motion } from '../motion';

export interface SolvedKeyframe {
  label?: string;
  frameIndex: number;
  authoredValues: ChannelValues;
  values: ChannelValues;
  contacts: Contact[];
}

export interface Frame {
  values: ChannelValues;
  contacts: Contact[];
  /**
   * What determines the centre of mass: a parabola, the spline through the keyframes, or (in a
   * swing on the bar, whose arc that spline would cut) the interpolated pose.
   */
  rootMode: 'ballistic' | 'spline' | 'pose';
}

/** The frame indices of a take-off and of the next landing. */
export interface Flight {
  start: number;
  end: number;
}

export interface SolvedFigure {
  keyframes: SolvedKeyframe[];
  flights: Flight[];
  frames: Frame[];
  getEnvironment: (frameIndex: number) => Environment;
}

export interface SolvedMotion {
  motion: Motion;
  gymnast: SolvedFigure;
  /** Each has as many frames as `gymnast`. */
  partners: SolvedFigure[];
}
