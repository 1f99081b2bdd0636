import { type Side, SIDES } from '../body/channels';

import {
  type Contact,
  CONTACT_FAMILIES,
  type ContactSpec,
  type ContactType,
  isInFamily,
} from './types';

const CONTACT_TYPES: readonly string[] = Object.values(CONTACT_FAMILIES).flat();

/** Splits a name such as 'handL' into its base name and its optional side. */
export function splitSide<Name extends string>(name: string): [Name, Side | undefined] {
  const side = SIDES.find((suffix) => name.endsWith(suffix));
  return [(side ? name.slice(0, -1) : name) as Name, side];
}

function expandContact(spec: ContactSpec): Contact[] {
  const options = typeof spec === 'string' ? { type: spec } : spec;
  const [type, side] = splitSide<ContactType>(options.type);
  if (!CONTACT_TYPES.includes(type)) {
    throw new Error(
      `Unknown contact "${options.type}"; expected one of ${CONTACT_TYPES.join(', ')}`,
    );
  }
  const isPaired = type !== 'barHips' && !isInFamily({ type }, 'rolling');
  if (side || !isPaired) return [{ ...options, type, side: side ?? 'L' }];
  if (options.z !== undefined) {
    throw new Error(`Contact "${type}" sets one z for both limbs; use ${type}L and ${type}R`);
  }
  return SIDES.map((limbSide) => ({ ...options, type, side: limbSide }));
}

function hasContact(contacts: Contact[] | undefined, type: ContactType, side: Side): boolean {
  return contacts?.some((contact) => contact.type === type && contact.side === side) ?? false;
}

/** Returns the contacts of each keyframe, with one element per limb. */
export function parseContacts(specsByKeyframe: ContactSpec[][]): Contact[][] {
  const lists = specsByKeyframe.map((specs) => specs.flatMap(expandContact));
  return lists.map((contacts, index) => {
    // A flat foot next to a heel contact pivots on that heel, so it needs the heel's anchor too.
    const neighbours = [lists[index - 1], lists[index + 1]];
    const pivotSides = SIDES.filter(
      (side) =>
        hasContact(contacts, 'foot', side) &&
        neighbours.some((neighbour) => hasContact(neighbour, 'heel', side)),
    );
    return [...contacts, ...pivotSides.map((side): Contact => ({ type: 'heel', side }))];
  });
}
