import { mat4 } from 'gl-matrix';

import type { Intrinsics } from '../geometry/intrinsics';
import {
  composePoses,
  createPose,
  createRotation,
  getPosition,
  getRotation,
  invertPose,
  type Pose,
} from '../geometry/pose';
import { formatImageEntryName } from '../recording/entryNames';
import type { ArFrame } from '../tracking/ArDevice';
import { getNormalPose } from '../tracking/frameTracking';
import { TextChunks } from './TextChunks';

/** OpenCV camera axes have +Y down and +Z forward. */
const CAMERA_FROM_OPENCV_CAMERA: Pose = [0, 0, 0, 1, 0, 0, 0];
const Z_UP_WORLD_FROM_WORLD = createPose([0, 0, 0], createRotation([1, 0, 0], 90));

const CAMERAS_HEADER = '# CAMERA_ID MODEL WIDTH HEIGHT fx fy cx cy\n';
const IMAGES_HEADER =
  '# IMAGE_ID QW QX QY QZ TX TY TZ CAMERA_ID NAME, then an empty line of 2D points\n';
const TRAJECTORY_HEADER =
  '# World from camera, with OpenCV camera axes (+Y down, +Z forward) in a +Y up world\n' +
  '# timestamp tx ty tz qx qy qz qw\n';
// Intrinsics at the top level would override those of the frames.
const TRANSFORMS_HEADER = '{"camera_model":"OPENCV","orientation_override":"none","frames":[';
const TRANSFORMS_FOOTER = '\n]}\n';

/** Builds the COLMAP model, the nerfstudio dataset and the TUM trajectory of a capture. */
export class MappingEntries {
  keyframeCount = 0;

  private readonly cameras = new TextChunks(CAMERAS_HEADER);
  private readonly images = new TextChunks(IMAGES_HEADER);
  private readonly transforms = new TextChunks(TRANSFORMS_HEADER);
  private readonly trajectory = new TextChunks(TRAJECTORY_HEADER);

  addFrame(frame: ArFrame): void {
    const worldFromCamera = getNormalPose(frame);
    if (!worldFromCamera) return;
    const timestampS = frame.timestampUs / 1e6;
    const worldFromOpenCvCamera = composePoses(worldFromCamera, CAMERA_FROM_OPENCV_CAMERA);
    this.trajectory.appendText(`${formatNumbers([timestampS, ...worldFromOpenCvCamera])}\n`);
  }

  /** Each keyframe has its own COLMAP camera, because autofocus changes the intrinsics. */
  addKeyframe({ timestampUs, worldFromCamera, intrinsics }: ArFrame): void {
    if (!worldFromCamera) return;
    this.keyframeCount++;
    const id = this.keyframeCount;
    const entryName = formatImageEntryName(timestampUs);
    const imageName = entryName.replace('images/', '');
    const { width, height, fx, fy, cx, cy } = intrinsics;
    this.cameras.appendText(`${id} PINHOLE ${width} ${height} ${fx} ${fy} ${cx} ${cy}\n`);
    this.images.appendText(`${id} ${formatColmapPose(worldFromCamera)} ${id} ${imageName}\n\n`);
    const frameJson = formatNerfstudioFrame(entryName, worldFromCamera, intrinsics);
    this.transforms.appendText(`${id === 1 ? '' : ','}\n${frameJson}`);
  }

  listEntries(): { name: string; chunks: Uint8Array[] }[] {
    return [
      { name: 'sparse/0/cameras.txt', chunks: this.cameras.getChunks() },
      { name: 'sparse/0/images.txt', chunks: this.images.getChunks() },
      { name: 'sparse/0/points3D.txt', chunks: [] },
      { name: 'transforms.json', chunks: this.transforms.getChunks(TRANSFORMS_FOOTER) },
      { name: 'trajectory.tum', chunks: this.trajectory.getChunks() },
    ];
  }
}

/** COLMAP stores camera from world, with the scalar of the quaternion first. */
function formatColmapPose(worldFromCamera: Pose): string {
  const [tx, ty, tz, qx, qy, qz, qw] = invertPose(
    composePoses(worldFromCamera, CAMERA_FROM_OPENCV_CAMERA),
  );
  // The camera position is the translation times the rotation, which amplifies rounding errors.
  return formatNumbers([qw, qx, qy, qz, tx, ty, tz], 9);
}

function formatNerfstudioFrame(
  filePath: string,
  worldFromCamera: Pose,
  intrinsics: Intrinsics,
): string {
  const zUpWorldFromCamera = composePoses(Z_UP_WORLD_FROM_WORLD, worldFromCamera);
  const columnMajorMatrix = mat4.fromRotationTranslation(
    new Array<number>(16),
    getRotation(zUpWorldFromCamera),
    getPosition(zUpWorldFromCamera),
  );
  const indices = [0, 1, 2, 3];
  return JSON.stringify({
    file_path: filePath,
    w: intrinsics.width,
    h: intrinsics.height,
    fl_x: intrinsics.fx,
    fl_y: intrinsics.fy,
    cx: intrinsics.cx,
    cy: intrinsics.cy,
    transform_matrix: indices.map((row) =>
      indices.map((column) => Number(columnMajorMatrix[column * 4 + row].toFixed(6))),
    ),
  });
}

function formatNumbers(values: number[], decimalCount = 6): string {
  return values.map((value) => value.toFixed(decimalCount)).join(' ');
}
