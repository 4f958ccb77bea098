import { computeAngleDeg, type Pose } from '../geometry/pose';
import { computePlanDistanceM, getPlanPoint } from '../plan/Plan';
import type { FindingLocation } from './Finding';

const MAX_DEFECTS_PER_TYPE = 100;
/** The extent of a defect. The camera must leave it before a return counts as a second pass. */
const DEFECT_RADIUS_M = 1.5;
const SECOND_PASS_RADIUS_M = 1;
/** Sharp images replace blurred ones only if they show the same side of the scene. */
const MAX_SECOND_PASS_ANGLE_DEG = 90;

export const DEFECT_TYPES = [
  'tracking_loss',
  'pose_discontinuity',
  'blurred_stretch',
  'rotation_without_translation',
  'too_few_keyframes',
] as const;

type DefectType = (typeof DEFECT_TYPES)[number];

interface Defect {
  type: DefectType;
  location: FindingLocation;
  pose: Pose;
  hasCameraLeft: boolean;
}

/** The locations that must be walked again. A second pass without a fault removes a defect. */
export class DefectList {
  private defects: Defect[] = [];

  addDefect(type: DefectType, pose: Pose, floorIndex: number): void {
    const location = { floorIndex, position: getPlanPoint(pose) };
    const defectsOfType = this.defects.filter((defect) => defect.type === type);
    const duplicate = defectsOfType.find((defect) =>
      isNear(defect.location, location, DEFECT_RADIUS_M),
    );
    if (duplicate) {
      duplicate.hasCameraLeft = false;
    } else if (defectsOfType.length < MAX_DEFECTS_PER_TYPE) {
      this.defects.push({ type, location, pose, hasCameraLeft: false });
    }
  }

  /** `pose` is in the middle of a stretch with continuous normal tracking and little blur. */
  addFaultlessPose(pose: Pose, floorIndex: number): void {
    const location = { floorIndex, position: getPlanPoint(pose) };
    for (const defect of this.defects) {
      defect.hasCameraLeft ||= !isNear(defect.location, location, DEFECT_RADIUS_M);
    }
    this.defects = this.defects.filter((defect) => !isSecondPass(defect, location, pose));
  }

  /** In the order of occurrence. */
  listLocations(type: DefectType): FindingLocation[] {
    return this.defects.filter((defect) => defect.type === type).map((defect) => defect.location);
  }
}

export function isNear(first: FindingLocation, second: FindingLocation, radiusM: number): boolean {
  return (
    first.floorIndex === second.floorIndex &&
    computePlanDistanceM(first.position, second.position) <= radiusM
  );
}

function isSecondPass(defect: Defect, location: FindingLocation, pose: Pose): boolean {
  if (!defect.hasCameraLeft || !isNear(defect.location, location, SECOND_PASS_RADIUS_M))
    return false;
  return (
    defect.type !== 'blurred_stretch' ||
    computeAngleDeg(defect.pose, pose) < MAX_SECOND_PASS_ANGLE_DEG
  );
}
