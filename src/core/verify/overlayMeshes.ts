import type { Annotation } from '../annotations/Annotation';
import { createLinePositions, type Mesh, type Rgb } from '../geometry/mesh';
import { getPosition, transformPoint, type Pose, type Vector3 } from '../geometry/pose';

const AXIS_WIDTH_M = 0.03;
const MARKER_RADIUS_M = 0.08;
const MARKER_COLOR: Rgb = [1, 0.78, 0.2];

/** Each axis is 1 m long. */
export const ORIGIN_AXES: { meshId: string; tipInMap: Vector3; color: Rgb }[] = [
  { meshId: 'map-axis-x', tipInMap: [1, 0, 0], color: [1, 0.2, 0.2] },
  { meshId: 'map-axis-y', tipInMap: [0, 1, 0], color: [0.2, 0.9, 0.3] },
  { meshId: 'map-axis-z', tipInMap: [0, 0, 1], color: [0.2, 0.45, 1] },
];

export function createAxisMesh(axis: (typeof ORIGIN_AXES)[number], worldFromMap: Pose): Mesh {
  const tipInWorld = transformPoint(worldFromMap, axis.tipInMap);
  const positions = createLinePositions(getPosition(worldFromMap), tipInWorld, AXIS_WIDTH_M);
  return { positions, color: axis.color };
}

/** Computes each marker once, because consecutive meshes share most of their annotations. */
export class MarkerMeshBuilder {
  private readonly positionsByAnnotation = new Map<Annotation, number[]>();

  constructor(private readonly worldFromMap: Pose) {}

  createMesh(annotations: readonly Annotation[]): Mesh {
    const markers = annotations.map((annotation) => this.getPositions(annotation));
    return { positions: ([] as number[]).concat(...markers), color: MARKER_COLOR };
  }

  private getPositions(annotation: Annotation): number[] {
    let positions = this.positionsByAnnotation.get(annotation);
    if (!positions) {
      const { x, y, z } = annotation.position;
      positions = createMarkerPositions(transformPoint(this.worldFromMap, [x, y, z]));
      this.positionsByAnnotation.set(annotation, positions);
    }
    return positions;
  }
}

/** An octahedron: one triangle for each `octant`, whose three bits are the signs of the axes. */
function createMarkerPositions([x, y, z]: Vector3): number[] {
  const positions: number[] = [];
  for (let octant = 0; octant < 8; octant++) {
    const tipX = octant & 1 ? x - MARKER_RADIUS_M : x + MARKER_RADIUS_M;
    const tipY = octant & 2 ? y - MARKER_RADIUS_M : y + MARKER_RADIUS_M;
    const tipZ = octant & 4 ? z - MARKER_RADIUS_M : z + MARKER_RADIUS_M;
    positions.push(tipX, y, z, x, tipY, z, x, y, tipZ);
  }
  return positions;
}
