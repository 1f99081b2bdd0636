/** A loft is a surface through a list of elliptical rings. Every body part is one. */

import type { Bone } from '../body/Bone';
import { type ProfileName, PROFILES, type Section } from '../body/profiles';
import { clamp, degToRad, spaceEvenly } from '../math/numbers';

const RING_SPACING_M = 0.024;
const CAP_ANGLES_DEG = [16, 33, 51, 70, 90];
const KEYLINE_WIDTH_M = 0.008;
/** The keyline fades out over this length at a shoulder or hip, where a limb joins the trunk. */
const KEYLINE_TAPER_M = 0.15;

const START_CAP_RATIOS: Partial<Record<ProfileName, number>> = { trunk: 0.62, thigh: 1.25 };
/** How far the suit covers each part. */
export const SUIT_LENGTHS_M: Partial<Record<ProfileName, number>> = {
  trunk: Infinity,
  scapula: Infinity,
  thigh: 0.16,
  upperArm: 0.085,
};

/** `section` lies `section.distance` along the negative y axis of `bone`. */
export interface Ring {
  bone: Bone;
  section: Section;
}

/** The sections of a part's surface, and of the inflated surface that draws its keyline. */
export interface Shape {
  surface: Section[];
  keyline: Section[];
}

function createCap(section: Section, length: number): Section[] {
  return CAP_ANGLES_DEG.map(degToRad).map((angle) => ({
    distance: section.distance + length * Math.sin(angle),
    halfDepth: section.halfDepth * Math.cos(angle),
    halfWidth: section.halfWidth * Math.cos(angle),
    offset: section.offset,
  }));
}

function inflateSection(
  { distance, halfDepth, halfWidth, offset }: Section,
  margin: number,
): Section {
  return { distance, halfDepth: halfDepth + margin, halfWidth: halfWidth + margin, offset };
}

function addCaps(sections: Section[], startCapRatio: number): Section[] {
  const first = sections[0];
  const last = sections[sections.length - 1];
  return [
    ...createCap(first, -startCapRatio * Math.min(first.halfDepth, first.halfWidth)).reverse(),
    ...sections,
    ...createCap(last, Math.min(last.halfDepth, last.halfWidth)),
  ];
}

function createShape(name: ProfileName): Shape {
  const { length, getSection } = PROFILES[name];
  const sections = spaceEvenly(0, length, Math.ceil(length / RING_SPACING_M) + 1).map(getSection);
  const joinsTrunk = name === 'thigh' || name === 'upperArm';
  const inflated = sections.map((section) => {
    const taper = joinsTrunk ? 1.2 * clamp(section.distance / KEYLINE_TAPER_M, 0, 1) - 0.2 : 1;
    return inflateSection(section, KEYLINE_WIDTH_M * taper);
  });
  const startCapRatio = START_CAP_RATIOS[name] ?? 1;
  return {
    surface: addCaps(sections, startCapRatio),
    keyline: addCaps(inflated, joinsTrunk ? 0 : startCapRatio),
  };
}

export const SHAPES = Object.fromEntries(
  (Object.keys(PROFILES) as ProfileName[]).map((name) => [name, createShape(name)]),
) as Record<ProfileName, Shape>;

/** Creates an ellipsoid around a bone's origin, from its top down to `endLatitudeDeg`. */
export function createEllipsoid(
  halfDepth: number,
  halfHeight: number,
  halfWidth: number,
  endLatitudeDeg = -90,
): Shape {
  const latitudes = spaceEvenly(90, endLatitudeDeg, 19).map(degToRad);
  const [surface, keyline] = [0, KEYLINE_WIDTH_M].map((margin) =>
    latitudes.map((latitude) => ({
      distance: -(halfHeight + margin) * Math.sin(latitude),
      halfDepth: (halfDepth + margin) * Math.cos(latitude),
      halfWidth: (halfWidth + margin) * Math.cos(latitude),
      offset: 0,
    })),
  );
  return { surface, keyline };
}
