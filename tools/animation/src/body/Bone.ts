import { Vector3 } from 'three';

import { degToRad } from '../math/numbers';

function rotateAxes(first: Vector3, second: Vector3, angleDeg: number): void {
  if (angleDeg === 0) return;
  const cosine = Math.cos(degToRad(angleDeg));
  const sine = Math.sin(degToRad(angleDeg));
  const { x, y, z } = first;
  first.x = x * cosine + second.x * sine;
  first.y = y * cosine + second.y * sine;
  first.z = z * cosine + second.z * sine;
  second.x = second.x * cosine - x * sine;
  second.y = second.y * cosine - y * sine;
  second.z = second.z * cosine - z * sine;
}

/**
 * A coordinate frame in world space. A limb extends along its negative y axis. The methods mutate
 * the frame, because the solver poses a skeleton about 50,000 times per motion.
 */
export class Bone {
  readonly origin = new Vector3();
  readonly xAxis = new Vector3(1, 0, 0);
  readonly yAxis = new Vector3(0, 1, 0);
  readonly zAxis = new Vector3(0, 0, 1);

  /** Copies the orientation of `parent` and moves to the given point of its frame. */
  attachTo(parent: Bone, x = 0, y = 0, z = 0): this {
    parent.transformPoint(x, y, z, this.origin);
    this.xAxis.copy(parent.xAxis);
    this.yAxis.copy(parent.yAxis);
    this.zAxis.copy(parent.zAxis);
    return this;
  }

  createChild(x = 0, y = 0, z = 0): Bone {
    return new Bone().attachTo(this, x, y, z);
  }

  rotateX(angleDeg: number): this {
    rotateAxes(this.yAxis, this.zAxis, angleDeg);
    return this;
  }

  rotateY(angleDeg: number): this {
    rotateAxes(this.zAxis, this.xAxis, angleDeg);
    return this;
  }

  rotateZ(angleDeg: number): this {
    rotateAxes(this.xAxis, this.yAxis, angleDeg);
    return this;
  }

  /** Converts local coordinates to world coordinates. */
  transformPoint(x: number, y: number, z = 0, target = new Vector3()): Vector3 {
    const { origin, xAxis, yAxis, zAxis } = this;
    target.x = origin.x + x * xAxis.x + y * yAxis.x + z * zAxis.x;
    target.y = origin.y + x * xAxis.y + y * yAxis.y + z * zAxis.y;
    target.z = origin.z + x * xAxis.z + y * yAxis.z + z * zAxis.z;
    return target;
  }

  convertToLocal(point: Vector3): Vector3 {
    const offset = point.clone().sub(this.origin);
    return new Vector3(offset.dot(this.xAxis), offset.dot(this.yAxis), offset.dot(this.zAxis));
  }
}
