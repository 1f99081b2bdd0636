import type { Skeleton } from '../body/Skeleton';
import type { Side } from '../body/channels';
import type { Solid, SolidType } from '../scene/solids';

export const CONTACT_FAMILIES = {
  /** A point of a limb is fixed on a surface. */
  planted: ['foot', 'ball', 'heel', 'hand', 'knee', 'elbow'],
  /** A region of the body rests on a surface and rolls without slip. */
  rolling: ['trunk', 'head', 'shoulders', 'seat'],
  /** The bar touches one named side of a body part. */
  bar: ['grip', 'barHips', 'barKnee', 'barFrontThigh', 'barBackThigh', 'barCalf', 'barSole'],
  /** A limb touches a body. It bears no weight. */
  hold: ['hold', 'spot', 'kneeOnArm'],
} as const;

export type ContactFamily = keyof typeof CONTACT_FAMILIES;
export type ContactType<Family extends ContactFamily = ContactFamily> =
  (typeof CONTACT_FAMILIES)[Family][number];

type UnpairedType = ContactType<'rolling'> | 'barHips';
/** A paired type without a side applies to both limbs. */
export type ContactName = UnpairedType | `${Exclude<ContactType, UnpairedType>}${Side | ''}`;

export type HoldBone = 'thigh' | 'shin' | 'upperArm';

export interface ContactOptions {
  /** World coordinates of the contact point in metres. The pose decides the omitted ones. */
  x?: number;
  y?: number;
  z?: number;
  /** Direction of the fingers or toes in degrees: 0 is +x and 90 is +z. */
  heading?: number;
  /** Lets the contact move from its position in the previous keyframe. */
  slide?: boolean;
  /** The surface of a planted contact. The default is the highest top face at that point. */
  on?: SolidType;
  /** Metres along the bone that touches the bar, or along the `target` of a hold. */
  along?: number;
  /** The held part. A limb without a side is on the side of the holding hand. */
  target?: 'trunk' | `${HoldBone}${Side | ''}`;
  face?: 'front' | 'back' | 'left' | 'right' | 'outer';
}

export type ContactSpec = ContactName | ({ type: ContactName } & ContactOptions);

/** A contact of one limb or region. An unpaired type has the side 'L', which is ignored. */
export interface Contact<Family extends ContactFamily = ContactFamily> extends ContactOptions {
  type: ContactType<Family>;
  side: Side;
  solid?: Solid;
}

/** Everything that a figure can touch. */
export interface Environment {
  solids: Solid[];
  barHeight?: number;
  /** The figure that `spot` contacts refer to. Only a partner's environment has one. */
  gymnast?: Skeleton;
}

/** Appends weighted residuals for the current pose of `skeleton` to `rows`. */
export type Constraint = (skeleton: Skeleton, rows: number[]) => void;

export const CONTACT_WEIGHT_PER_M = 1 / 0.0007;
export const COLLISION_WEIGHT_PER_M = 1 / 0.0015;

export function isInFamily<Family extends ContactFamily>(
  contact: { type: string },
  family: Family,
): contact is Contact<Family> {
  return (CONTACT_FAMILIES[family] as readonly string[]).includes(contact.type);
}

export function selectFamily<Family extends ContactFamily>(
  contacts: { type: string }[],
  family: Family,
): Contact<Family>[] {
  return contacts.filter((contact) => isInFamily(contact, family));
}

export function selectSupports(contacts: Contact[]): Contact[] {
  return contacts.filter((contact) => !isInFamily(contact, 'hold'));
}

/** Whether `contacts` bear weight, and only through contacts of `family`. */
export function isSupportedOnlyBy(contacts: Contact[], family: ContactFamily): boolean {
  const supports = selectSupports(contacts);
  return supports.length > 0 && supports.every((contact) => isInFamily(contact, family));
}
