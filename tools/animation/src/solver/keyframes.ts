import { Vector3 } from 'three';

import { Skeleton } from '../body/Skeleton';
import { type ChannelValues, encodePose, LIMB_INDEX } from '../body/channels';
import { captureAnchor, createBalanceConstraint } from '../contacts/constraints';
import { inheritAnchor } from '../contacts/continuity';
import { parseContacts } from '../contacts/parse';
import { selectSolid } from '../contacts/planted';
import { createRegionAnchor } from '../contacts/rolling';
import { type Contact, type ContactType, isInFamily, selectSupports } from '../contacts/types';
import { convertToFrames } from '../math/numbers';
import type { Keyframe } from '../motion';

import { findAnchoringRegion, placePose, setRoot } from './placement';
import { projectPose } from './projectPose';
import type { SolvedFigure, SolvedKeyframe } from './types';

const MAX_ITERATIONS = 80;
const ROOT_COMPLIANCE_M = [1, 1, 0.05];
const FINGER_CURL_DEG: Partial<Record<ContactType, number>> = { grip: 78, hand: 0 };

function encodeKeyframePose({ pose }: Keyframe, contacts: Contact[]): ChannelValues {
  const values = encodePose(pose);
  for (const { type, side } of contacts) {
    const index = LIMB_INDEX[side].fingers;
    values[index] = FINGER_CURL_DEG[type] ?? values[index];
  }
  return values;
}

function solveKeyframe(
  keyframe: Keyframe,
  ownContacts: Contact[],
  previous: SolvedKeyframe | undefined,
  getEnvironment: SolvedFigure['getEnvironment'],
): SolvedKeyframe {
  const { label, duration, balance } = keyframe;
  if (previous && !(convertToFrames(duration) >= 1)) {
    throw new Error(`duration ${duration} is shorter than one frame`);
  }
  const frameIndex = previous ? previous.frameIndex + convertToFrames(duration) : 0;
  const authoredValues = encodeKeyframePose(keyframe, ownContacts);
  if (selectSupports(ownContacts).length === 0) {
    // The flight's parabola replaces this position once the landing is solved.
    const values = setRoot(
      authoredValues,
      new Vector3().fromArray(previous?.values ?? authoredValues),
    );
    return { label, frameIndex, authoredValues, values, contacts: ownContacts };
  }

  const environment = getEnvironment(frameIndex);
  const anchored = ownContacts.map((contact) => inheritAnchor(contact, previous?.contacts ?? []));
  const skeleton = new Skeleton(placePose(authoredValues, anchored, previous, environment));
  const contacts = anchored.map((contact) =>
    isInFamily(contact, 'planted')
      ? { ...contact, solid: selectSolid(skeleton, contact, environment.solids) }
      : contact,
  );
  const region = findAnchoringRegion(contacts, previous);
  const extraConstraints = [
    ...(region ? [createRegionAnchor(skeleton, region, environment.solids)] : []),
    ...(balance ? [createBalanceConstraint(contacts, environment)] : []),
  ];
  const values = projectPose(skeleton.values, {
    contacts,
    environment,
    extraConstraints,
    rootCompliance: ROOT_COMPLIANCE_M,
    maxIterations: MAX_ITERATIONS,
  });
  skeleton.setPose(values);
  const captured = contacts.map((contact) => captureAnchor(skeleton, contact, environment));
  return { label, frameIndex, authoredValues, values, contacts: captured };
}

/** Solves each keyframe in order, so that it inherits the anchors of the previous one. */
export function solveKeyframes(
  keyframes: Keyframe[],
  getEnvironment: SolvedFigure['getEnvironment'],
): SolvedKeyframe[] {
  const contactLists = parseContacts(keyframes.map(({ contacts }) => contacts));
  if (
    [contactLists.at(0), contactLists.at(-1)].some(
      (list) => selectSupports(list ?? []).length === 0,
    )
  ) {
    throw new Error('The first and the last keyframe each need a supporting contact');
  }
  const solved: SolvedKeyframe[] = [];
  for (const [index, keyframe] of keyframes.entries()) {
    try {
      solved.push(solveKeyframe(keyframe, contactLists[index], solved.at(-1), getEnvironment));
    } catch (cause) {
      throw new Error(`Keyframe #${index}: ${(cause as Error).message}`, { cause });
    }
  }
  return solved;
}
