import { mat3 } from 'gl-matrix';

import type { Intrinsics } from '../geometry/intrinsics';
import { createLinePositions, type Rgb } from '../geometry/mesh';
import {
  computeDistanceM,
  getPosition,
  getRotation,
  type Pose,
  type Vector3,
} from '../geometry/pose';
import type { ArFrame } from '../tracking/ArDevice';
import { ChunkedMesh, type MeshTarget } from './ChunkedMesh';

const FRUSTUM_COLOR: Rgb = [1, 0.45, 0];
const FRUSTUM_DEPTH_M = 0.1;
const FRUSTUM_LINE_WIDTH_M = 0.006;

const TRAJECTORY_COLOR: Rgb = [0.25, 0.65, 1];
const TRAJECTORY_STEP_M = 0.2;
const TRAJECTORY_LINE_WIDTH_M = 0.02;

/** At the camera's own height, the overlay would fill the view in turns and on the way back. */
const OFFSET_Y_M = -0.4;

/** Draws the trajectory and a frustum for each stored keyframe over the camera image. */
export class CaptureOverlay {
  private readonly frustums: ChunkedMesh;
  private readonly trajectory: ChunkedMesh;
  private frustumInCamera: number[] | null = null;
  private trajectoryEnd: Vector3 | null = null;

  constructor(target: MeshTarget) {
    this.frustums = new ChunkedMesh(target, 'frustums', FRUSTUM_COLOR);
    this.trajectory = new ChunkedMesh(target, 'trajectory', TRAJECTORY_COLOR);
  }

  /** Null interrupts the line. */
  extendTrajectory(pose: Pose | null): void {
    const start = this.trajectoryEnd;
    const end = pose && getPosition(lowerPose(pose));
    if (start && end) {
      if (computeDistanceM(start, end) < TRAJECTORY_STEP_M) return;
      this.trajectory.addTriangles(createLinePositions(start, end, TRAJECTORY_LINE_WIDTH_M));
    }
    this.trajectoryEnd = end;
  }

  addFrustum({ worldFromCamera, intrinsics }: ArFrame): void {
    if (!worldFromCamera) return;
    // Autofocus changes the intrinsics too little to be visible in a frustum.
    this.frustumInCamera ??= createFrustumPositions(intrinsics);
    this.frustums.addTriangles(
      transformPositions(lowerPose(worldFromCamera), this.frustumInCamera),
    );
  }

  removeMeshes(): void {
    this.frustums.removeMeshes();
    this.trajectory.removeMeshes();
  }
}

function lowerPose([tx, ty, tz, ...rotation]: Pose): Pose {
  return [tx, ty + OFFSET_Y_M, tz, ...rotation];
}

function createFrustumPositions({ width, height, fx, fy, cx, cy }: Intrinsics): number[] {
  const unprojectPixel = (x: number, y: number): Vector3 => [
    ((x - cx) / fx) * FRUSTUM_DEPTH_M,
    ((cy - y) / fy) * FRUSTUM_DEPTH_M,
    -FRUSTUM_DEPTH_M,
  ];
  const corners = [
    unprojectPixel(0, 0),
    unprojectPixel(width, 0),
    unprojectPixel(width, height),
    unprojectPixel(0, height),
  ];
  return corners.flatMap((corner, index) => [
    ...createLinePositions([0, 0, 0], corner, FRUSTUM_LINE_WIDTH_M),
    ...createLinePositions(corner, corners[(index + 1) % corners.length], FRUSTUM_LINE_WIDTH_M),
  ]);
}

/** Allocates nothing per vertex, unlike `transformPoint`. */
function transformPositions(bFromA: Pose, positionsInA: number[]): number[] {
  const matrix = mat3.fromQuat(new Array<number>(9), getRotation(bFromA));
  const positionsInB: number[] = [];
  for (let offset = 0; offset < positionsInA.length; offset += 3) {
    const x = positionsInA[offset];
    const y = positionsInA[offset + 1];
    const z = positionsInA[offset + 2];
    positionsInB.push(
      matrix[0] * x + matrix[3] * y + matrix[6] * z + bFromA[0],
      matrix[1] * x + matrix[4] * y + matrix[7] * z + bFromA[1],
      matrix[2] * x + matrix[5] * y + matrix[8] * z + bFromA[2],
    );
  }
  return positionsInB;
}
