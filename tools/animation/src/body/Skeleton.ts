import { Vector3 } from 'three';

import { degToRad } from '../math/numbers';

import { Bone } from './Bone';
import {
  AXIAL_INDEX,
  type ChannelValues,
  LIMB_INDEX,
  type Side,
  SIDE_SIGNS,
  SIDES,
} from './channels';
import { LENGTHS_M, PROFILES } from './profiles';

/** The share of the three spine angles that each vertebra has accumulated. */
const BEND_FRACTIONS = [0, 0.06, 0.18, 0.32, 0.46, 0.59, 0.71, 0.82, 0.92, 1, 1];
const HIP_HALF_WIDTH_M = 0.07;
/** Brings the ankles together at `legSpread` 0. */
const LEG_ADDUCTION_DEG = 1.8;
const WORLD = new Bone();

class Limbs {
  readonly upperArm = new Bone();
  readonly forearm = new Bone();
  readonly palm = new Bone();
  readonly thigh = new Bone();
  readonly shin = new Bone();
  readonly foot = new Bone();
}

export type LimbBoneName = keyof Limbs;

export interface PointMass {
  bone: Bone;
  /** Metres along `bone`. */
  distance: number;
  /** Share of the body mass. */
  fraction: number;
  position: Vector3;
}

function createMass(bone: Bone, distance: number, fraction: number): PointMass {
  return { bone, distance, fraction, position: new Vector3() };
}

/** Forward kinematics. The root is the centre of mass, so that flight is an exact parabola. */
export class Skeleton {
  readonly spine = BEND_FRACTIONS.map(() => new Bone());
  readonly pelvis = this.spine[0];
  readonly chest = this.spine[7];
  readonly shoulderGirdle = this.spine[9];
  readonly neck = new Bone();
  readonly head = new Bone();
  readonly L = new Limbs();
  readonly R = new Limbs();
  readonly centreOfMass = new Vector3();
  readonly masses = [
    createMass(this.spine[1], 0, 0.14),
    createMass(this.spine[4], 0, 0.13),
    createMass(this.chest, 0, 0.17),
    createMass(this.head, 0, 0.07),
    ...[this.L, this.R].flatMap((limbs) => [
      createMass(limbs.upperArm, 0.13, 0.027),
      createMass(limbs.forearm, 0.14, 0.021),
      createMass(limbs.thigh, 0.15, 0.138),
      createMass(limbs.shin, 0.16, 0.046),
      createMass(limbs.foot, 0.03, 0.013),
    ]),
  ];
  private readonly bones: Bone[] = [
    ...this.spine,
    this.neck,
    this.head,
    ...Object.values(this.L),
    ...Object.values(this.R),
  ];

  constructor(public values: ChannelValues) {
    this.setPose(values);
  }

  get boardDeflection(): number {
    return this.values[AXIAL_INDEX.boardDeflection];
  }

  setPose(values: ChannelValues): this {
    this.values = values;
    this.poseSpine();
    this.poseHead();
    for (const side of SIDES) {
      this.poseArm(side);
      this.poseLeg(side);
    }
    this.alignCentreOfMass();
    return this;
  }

  private poseSpine(): void {
    const { values, spine, pelvis } = this;
    const { distances } = PROFILES.trunk;
    pelvis
      .attachTo(WORLD)
      .rotateY(-values[AXIAL_INDEX.yaw])
      .rotateZ(-values[AXIAL_INDEX.pitch])
      .rotateX(values[AXIAL_INDEX.tilt])
      .rotateY(-values[AXIAL_INDEX.twist]);
    for (let index = 1; index < spine.length; index++) {
      const fraction = BEND_FRACTIONS[index];
      const halfLength = (distances[index] - distances[index - 1]) / 2;
      const lower = spine[index - 1];
      const upper = spine[index]
        .attachTo(pelvis)
        .rotateZ(-values[AXIAL_INDEX.spine] * fraction)
        .rotateX(values[AXIAL_INDEX.sideBend] * fraction)
        .rotateY(-values[AXIAL_INDEX.spineTwist] * fraction);
      upper.origin
        .copy(lower.origin)
        .addScaledVector(lower.yAxis, halfLength)
        .addScaledVector(upper.yAxis, halfLength);
    }
  }

  private poseHead(): void {
    const { values, neck, head } = this;
    const topVertebra = this.spine[this.spine.length - 1];
    const flexionDeg = values[AXIAL_INDEX.neck];
    const lowerFlexionDeg = 0.55 * flexionDeg + 8;
    neck.attachTo(topVertebra, -0.008).rotateZ(-lowerFlexionDeg);
    head
      .attachTo(neck, 0, 0.072)
      .rotateZ(lowerFlexionDeg - flexionDeg)
      .rotateY(-values[AXIAL_INDEX.neckTurn]);
    // The head's origin is the centre of the skull, not its joint.
    head.attachTo(head, 0.012, 0.062);
  }

  private poseArm(side: Side): void {
    const { values } = this;
    const { upperArm, forearm, palm } = this[side];
    const index = LIMB_INDEX[side];
    const sign = SIDE_SIGNS[side];
    // The shoulder joint moves up and inward as the arm rises.
    const flexion = degToRad(values[index.shoulder]);
    const elevation = (1 - Math.cos(flexion) * Math.cos(degToRad(values[index.armSpread]))) / 2;
    const jointX = -0.008 + 0.022 * Math.sin(flexion);
    const jointY = -0.042 + 0.074 * elevation + values[index.shrug];
    const jointZ = sign * (0.146 - 0.016 * elevation);
    upperArm
      .attachTo(this.shoulderGirdle, jointX, jointY, jointZ)
      .rotateZ(values[index.shoulder])
      .rotateX(-sign * values[index.armSpread])
      .rotateY(-sign * values[index.armTurn]);
    forearm
      .attachTo(upperArm, 0, -LENGTHS_M.upperArm)
      .rotateZ(values[index.elbow])
      .rotateY(sign * values[index.pronation]);
    palm
      .attachTo(forearm, 0, -LENGTHS_M.forearm)
      .rotateX(sign * values[index.wristSide])
      .rotateZ(values[index.wrist]);
  }

  private poseLeg(side: Side): void {
    const { values } = this;
    const { thigh, shin, foot } = this[side];
    const index = LIMB_INDEX[side];
    const sign = SIDE_SIGNS[side];
    thigh
      .attachTo(this.pelvis, 0, 0, sign * HIP_HALF_WIDTH_M)
      .rotateZ(values[index.hip])
      .rotateX(-sign * (values[index.legSpread] - LEG_ADDUCTION_DEG))
      .rotateY(-sign * values[index.legTurn]);
    shin.attachTo(thigh, 0, -LENGTHS_M.thigh).rotateZ(-values[index.knee]);
    foot
      .attachTo(shin, 0, -LENGTHS_M.shin)
      .rotateZ(-values[index.ankle])
      .rotateX(sign * values[index.ankleRoll]);
  }

  private alignCentreOfMass(): void {
    const offset = this.centreOfMass.fromArray(this.values).clone();
    for (const { bone, distance, fraction, position } of this.masses) {
      offset.addScaledVector(bone.transformPoint(0, -distance, 0, position), -fraction);
    }
    for (const bone of this.bones) bone.origin.add(offset);
    for (const mass of this.masses) mass.position.add(offset);
  }
}
