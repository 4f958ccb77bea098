import { createLinePositions, type Rgb } from '../geometry/mesh';
import {
  computeDistanceM,
  getPosition,
  transformPoint,
  type Pose,
  type Vector3,
} from '../geometry/pose';
import type { ArFrame } from '../tracking/ArDevice';
import { ChunkedMesh, type MeshTarget } from './ChunkedMesh';

const FRUSTUM_COLOR: Rgb = [1, 0.78, 0.38];
const FRUSTUM_DEPTH_M = 0.08;
const FRUSTUM_LINE_WIDTH_M = 0.004;

const TRAJECTORY_COLOR: Rgb = [0.25, 0.65, 1];
const TRAJECTORY_STEP_M = 0.2;
const TRAJECTORY_LINE_WIDTH_M = 0.02;

/** At the camera's own height, the overlay would fill the view in turns and on the way back. */
const OFFSET_Y_M = -0.4;

/** Draws the trajectory and a frustum for each stored keyframe over the camera image. */
export class CaptureOverlay {
  private readonly frustums: ChunkedMesh;
  private readonly trajectory: ChunkedMesh;
  private trajectoryEnd: Vector3 | null = null;

  constructor(target: MeshTarget) {
    this.frustums = new ChunkedMesh(target, 'frustums', FRUSTUM_COLOR);
    this.trajectory = new ChunkedMesh(target, 'trajectory', TRAJECTORY_COLOR);
  }

  /** Null interrupts the line. */
  extendTrajectory(pose: Pose | null): void {
    const start = this.trajectoryEnd;
    const end = pose && lowerPoint(getPosition(pose));
    if (start && end) {
      if (computeDistanceM(start, end) < TRAJECTORY_STEP_M) return;
      this.trajectory.addTriangles(createLinePositions(start, end, TRAJECTORY_LINE_WIDTH_M));
    }
    this.trajectoryEnd = end;
  }

  addFrustum({ worldFromCamera, intrinsics }: ArFrame): void {
    if (!worldFromCamera) return;
    const { width, height, fx, fy, cx, cy } = intrinsics;
    const unprojectPixel = (x: number, y: number): Vector3 =>
      transformPoint(worldFromCamera, [
        ((x - cx) / fx) * FRUSTUM_DEPTH_M,
        ((cy - y) / fy) * FRUSTUM_DEPTH_M,
        -FRUSTUM_DEPTH_M,
      ]);
    const corners = [
      unprojectPixel(0, 0),
      unprojectPixel(width, 0),
      unprojectPixel(width, height),
      unprojectPixel(0, height),
    ].map(lowerPoint);
    const apex = lowerPoint(getPosition(worldFromCamera));
    this.frustums.addTriangles(
      corners.flatMap((corner, index) =>
        createLinePositions(apex, corner, FRUSTUM_LINE_WIDTH_M).concat(
          createLinePositions(corner, corners[(index + 1) % corners.length], FRUSTUM_LINE_WIDTH_M),
        ),
      ),
    );
  }

  removeMeshes(): void {
    this.frustums.removeMeshes();
    this.trajectory.removeMeshes();
  }
}

function lowerPoint(point: Vector3): Vector3 {
  return [point[0], point[1] + OFFSET_Y_M, point[2]];
}
