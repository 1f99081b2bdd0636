/** Operations on a contact of any family. */

import { Vector3 } from 'three';

import type { Skeleton } from '../body/Skeleton';

import { captureBarAnchor, createBarConstraint, getBarHeight } from './bar';
import { createHoldConstraint } from './hold';
import { capturePlantedAnchor, createPlantedConstraint, getPlantedPoint } from './planted';
import { createRollingConstraint, getRegionCentre } from './rolling';
import { type Constraint, type Contact, type Environment, isInFamily, selectFamily } from './types';

const BALANCE_WEIGHT_PER_M = 200;
/** Distance from the ankle to the centre of pressure of a flat foot. */
const MIDFOOT_OFFSET_M = 0.045;

export function createContactConstraints(
  skeleton: Skeleton,
  contacts: Contact[],
  environment: Environment,
): Constraint[] {
  const { solids } = environment;
  return [
    ...selectFamily(contacts, 'planted').map((contact) =>
      createPlantedConstraint(skeleton, contact, solids),
    ),
    ...selectFamily(contacts, 'rolling').map(({ type }) =>
      createRollingConstraint(skeleton, type, solids),
    ),
    ...selectFamily(contacts, 'bar').map((contact) =>
      createBarConstraint(contact, getBarHeight(environment)),
    ),
    ...selectFamily(contacts, 'hold').map((contact) => createHoldConstraint(contact, environment)),
  ];
}

/** Keeps the centre of mass over the middle of the ground contacts, or else in the bar's plane. */
export function createBalanceConstraint(contacts: Contact[], { solids }: Environment): Constraint {
  return (skeleton, rows) => {
    const points = [
      ...selectFamily(contacts, 'planted').map((contact) =>
        contact.type === 'foot'
          ? skeleton[contact.side].foot.transformPoint(MIDFOOT_OFFSET_M, 0)
          : getPlantedPoint(skeleton, contact),
      ),
      ...selectFamily(contacts, 'rolling').map(({ type }) =>
        getRegionCentre(skeleton, type, solids),
      ),
    ];
    const centre = points.reduce(
      (sum, point) => sum.addScaledVector(point, 1 / points.length),
      new Vector3(),
    );
    rows.push(BALANCE_WEIGHT_PER_M * (skeleton.centreOfMass.x - centre.x));
    if (points.length > 0) rows.push(BALANCE_WEIGHT_PER_M * (skeleton.centreOfMass.z - centre.z));
  };
}

/** Fixes `contact` where the solved `skeleton` has it, so that later keyframes can inherit it. */
export function captureAnchor(
  skeleton: Skeleton,
  contact: Contact,
  environment: Environment,
): Contact {
  if (isInFamily(contact, 'planted')) return capturePlantedAnchor(skeleton, contact);
  if (isInFamily(contact, 'bar'))
    return captureBarAnchor(skeleton, contact, getBarHeight(environment));
  return contact;
}
