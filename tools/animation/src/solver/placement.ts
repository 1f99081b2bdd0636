/** The first estimate of a keyframe's position, which motion files never state. */

import { Vector3 } from 'three';

import { Skeleton } from '../body/Skeleton';
import { AXES, type ChannelValues } from '../body/channels';
import type { Region } from '../body/colliders';
import { getBarError, getBarHeight } from '../contacts/bar';
import { applyAnchor, getPlantedError, getPlantedPoint } from '../contacts/planted';
import { computeRollingSlip, getRegionCentre, getRegionHeight } from '../contacts/rolling';
import { type Contact, type Environment, isInFamily, selectFamily } from '../contacts/types';
import { lerp, spaceEvenly } from '../math/numbers';
import type { Solid } from '../scene/solids';

import type { SolvedKeyframe } from './types';

const ROLLING_STEP_COUNT = 30;

export function setRoot(values: ChannelValues, position: Vector3): ChannelValues {
  return [position.x, position.y, position.z, ...values.slice(AXES.length)];
}

export function translateRoot(values: ChannelValues, offset: Vector3): ChannelValues {
  return setRoot(values, new Vector3().fromArray(values).add(offset));
}

/** Whether a planted or bar contact determines where the figure is along x. */
function hasAnchor(contacts: Contact[]): boolean {
  const isPinned = selectFamily(contacts, 'planted').some(({ x }) => x !== undefined);
  return isPinned || contacts.some((contact) => isInFamily(contact, 'bar'));
}

function continuesRoll(contacts: Contact[], previous: SolvedKeyframe | undefined): boolean {
  return [previous?.contacts ?? [], contacts].every(
    (list) => selectFamily(list, 'rolling').length > 0,
  );
}

/** Returns the resting region that determines where the figure is, if there is one. */
export function findAnchoringRegion(
  contacts: Contact[],
  previous: SolvedKeyframe | undefined,
): Region | undefined {
  const isAnchoring = continuesRoll(contacts, previous) || !hasAnchor(contacts);
  return selectFamily(contacts, 'rolling').find(({ x }) => isAnchoring || x !== undefined)?.type;
}

/** Returns the centre of mass after rolling without slip from `start` into the pose of `end`. */
function integrateRoll(start: ChannelValues, end: ChannelValues, solids: Solid[]): Vector3 {
  const current = new Skeleton(start);
  for (const fraction of spaceEvenly(0, 1, ROLLING_STEP_COUNT)) {
    const pose = start.map((value, index) => lerp(value, end[index], fraction));
    const next = new Skeleton(setRoot(pose, current.centreOfMass));
    current.setPose(translateRoot(next.values, computeRollingSlip(current, next, solids).negate()));
  }
  return current.centreOfMass;
}

function getStartPosition(
  pose: ChannelValues,
  contacts: Contact[],
  previous: SolvedKeyframe | undefined,
  solids: Solid[],
): Vector3 {
  if (!previous) return new Vector3();
  if (continuesRoll(contacts, previous)) return integrateRoll(previous.values, pose, solids);
  if (!hasAnchor(contacts) && contacts.every(({ x }) => x === undefined)) {
    throw new Error('No contact continues from the previous keyframe, so one contact needs an x');
  }
  return new Vector3().fromArray(previous.values);
}

function getHorizontalOffset(skeleton: Skeleton, contacts: Contact[], solids: Solid[]): Vector3 {
  const anchors = [
    ...selectFamily(contacts, 'planted').map((contact) => ({
      contact,
      point: getPlantedPoint(skeleton, contact),
    })),
    ...selectFamily(contacts, 'rolling').map((contact) => ({
      contact,
      point: getRegionCentre(skeleton, contact.type, solids),
    })),
  ];
  const offset = new Vector3();
  for (const axis of ['x', 'z'] as const) {
    const fixed = anchors.filter(({ contact }) => contact[axis] !== undefined);
    for (const { contact, point } of fixed) {
      offset[axis] += (applyAnchor(point, contact)[axis] - point[axis]) / fixed.length;
    }
  }
  return offset;
}

/** Returns the height by which the figure must descend for its last ground contact to touch. */
function getDropHeight(skeleton: Skeleton, contacts: Contact[], solids: Solid[]): number {
  return Math.max(
    ...selectFamily(contacts, 'planted').map(
      (contact) => -getPlantedError(skeleton, contact, solids).y,
    ),
    ...selectFamily(contacts, 'rolling').map(({ type }) => getRegionHeight(skeleton, type, solids)),
  );
}

/** Above all scenery, so that a contact descends onto the upper side of a rounded solid. */
const DROP_START_HEIGHT_M = 3;

/** Translates `pose` so that its supporting contacts are near their targets. */
export function placePose(
  pose: ChannelValues,
  contacts: Contact[],
  previous: SolvedKeyframe | undefined,
  environment: Environment,
): ChannelValues {
  const { solids } = environment;
  const start = getStartPosition(pose, contacts, previous, solids).setY(DROP_START_HEIGHT_M);
  const skeleton = new Skeleton(setRoot(pose, start));
  const [barContact] = selectFamily(contacts, 'bar');
  if (barContact) {
    return translateRoot(
      skeleton.values,
      getBarError(skeleton, barContact, getBarHeight(environment)),
    );
  }
  if (!continuesRoll(contacts, previous)) {
    skeleton.setPose(
      translateRoot(skeleton.values, getHorizontalOffset(skeleton, contacts, solids)),
    );
  }
  return translateRoot(
    skeleton.values,
    new Vector3(0, -getDropHeight(skeleton, contacts, solids), 0),
  );
}
