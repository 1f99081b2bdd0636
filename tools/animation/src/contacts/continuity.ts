/** How a contact carries over from one keyframe to the next. */

import { type Contact, type ContactType, isInFamily } from './types';

/** Two types that map to the same general type continue each other, as that general type. */
const GENERAL_TYPES: Partial<Record<ContactType, ContactType>> = {
  foot: 'ball',
  head: 'trunk',
  shoulders: 'trunk',
  seat: 'trunk',
  barKnee: 'barBackThigh',
};

function getGeneralType({ type }: Contact): ContactType {
  return GENERAL_TYPES[type] ?? type;
}

function findCounterpart(contact: Contact, candidates: Contact[]): Contact | undefined {
  const matches = candidates.filter(
    (other) =>
      other.side === contact.side &&
      other.target === contact.target &&
      other.face === contact.face &&
      getGeneralType(other) === getGeneralType(contact),
  );
  return matches.find(({ type }) => type === contact.type) ?? matches[0];
}

/** Fills the coordinates that `contact` omits from its counterpart in the previous keyframe. */
export function inheritAnchor(contact: Contact, previousContacts: Contact[]): Contact {
  const earlier = findCounterpart(contact, previousContacts);
  if (!earlier || isInFamily({ type: contact.type }, 'rolling')) return contact;
  const { x, y, z, solid } = earlier;
  if (contact.slide) return { solid, ...contact };
  const heading = earlier.type === contact.type ? earlier.heading : undefined;
  return { x, y, z, solid, heading, ...contact };
}

/** Returns the contacts that hold between two keyframes. A coordinate that differs is left free. */
export function findSustainedContacts(start: Contact[], end: Contact[]): Contact[] {
  const sustained = start.flatMap((contact) => {
    const later = findCounterpart(contact, end);
    if (!later) return [];
    const type = later.type === contact.type ? contact.type : getGeneralType(contact);
    const result = { ...contact, type };
    for (const option of ['x', 'y', 'z', 'heading', 'along'] as const) {
      if (later[option] !== contact[option]) result[option] = undefined;
    }
    return [result];
  });
  // A specific region implies the general `trunk` contact, which is needed at most once.
  const rolling = sustained.filter((contact) => isInFamily(contact, 'rolling'));
  const needsTrunk = rolling.every(({ type }) => type === 'trunk');
  return sustained.filter(
    (contact) => contact.type !== 'trunk' || (needsTrunk && contact === rolling[0]),
  );
}
