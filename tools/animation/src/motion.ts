/** The format of a motion file. docs/animation.md is the authoring reference. */

import type { ChannelName, Pose } from './body/channels';
import type { Landmarks } from './body/landmarks';
import type { ContactSpec } from './contacts/types';
import type { Scenery } from './scene/scenery';

export { mirrorPose, type Pose, type Side } from './body/channels';
export type { ContactSpec, Scenery };

export const VIEWS = ['side', 'oblique'] as const;
export type View = (typeof VIEWS)[number];

export interface Keyframe {
  /** Names this instant for key points, assertions and stills. Unique within a motion. */
  label?: string;
  /** Seconds since the previous keyframe. The first keyframe's value is ignored. */
  duration: number;
  /** A contact that the next keyframe repeats holds until then. Without one, the figure flies. */
  contacts: ContactSpec[];
  /** Moves the centre of mass over the supports. */
  balance?: boolean;
  pose: Pose;
}

export interface PartnerKeyframe extends Omit<Keyframe, 'duration' | 'label'> {
  /** A label of the gymnast's keyframes, or a time in seconds. The first keyframe is at 0. */
  at: string | number;
}

export interface Partner {
  /** Makes the first keyframe's trunk a surface for contacts with `on: 'partner'`. */
  isSupport?: boolean;
  keyframes: PartnerKeyframe[];
}

/** A technique requirement, taken from a key point. */
export interface Assertion {
  description: string;
  /** One label, or every frame from the first label to the second. */
  at: string | [from: string, to: string];
  /** A channel (both sides unless it names one), or a function of world positions in metres. */
  measure: ChannelName | ((landmarks: Landmarks) => number);
  min?: number;
  max?: number;
}

export interface Motion {
  scene: Scenery[];
  /** The views to render. The app opens the first. */
  views: [View, ...View[]];
  /** Camera directions in degrees: 0 looks from +z, 90 from +x. */
  azimuths?: Partial<Record<View, number>>;
  /** The label of the keyframe that the poster and the thumbnail show. */
  poster: string;
  /** The labels that the sequence picture shows. The default is up to five, evenly spread. */
  sequence?: string[];
  keyframes: Keyframe[];
  partners?: Partner[];
  assertions: Assertion[];
}
