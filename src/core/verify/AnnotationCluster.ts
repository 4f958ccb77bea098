import { chunk, extent } from 'simple-statistics';

import type { Annotation } from '../annotations/Annotation';
import type { Point3 } from '../geometry/projection';

const AXES = ['x', 'y', 'z'] as const;
const CHILD_COUNT = 4;
const MAX_LEAF_SIZE = 20;

/** A node of a bounding volume hierarchy: annotations, and a sphere that contains them. */
export class AnnotationCluster {
  readonly center: Point3 = { x: 0, y: 0, z: 0 };
  readonly radiusM: number;
  readonly isLeaf: boolean;

  private readonly longestAxis: keyof Point3;
  private children: AnnotationCluster[] | null = null;

  constructor(readonly annotations: readonly Annotation[]) {
    const sideLengthsM: number[] = [];
    for (const axis of AXES) {
      const coordinatesM = annotations.map((annotation) => annotation.position[axis]);
      const [minM, maxM] = coordinatesM.length > 0 ? extent(coordinatesM) : [0, 0];
      this.center[axis] = (minM + maxM) / 2;
      sideLengthsM.push(maxM - minM);
    }
    this.radiusM = Math.hypot(...sideLengthsM) / 2;
    this.longestAxis = AXES[sideLengthsM.indexOf(Math.max(...sideLengthsM))];
    this.isLeaf = annotations.length <= MAX_LEAF_SIZE;
  }

  /** Splits the cluster on the first call, because splitting every level would block the thread. */
  listChildren(): AnnotationCluster[] {
    return (this.children ??= this.createChildren());
  }

  private createChildren(): AnnotationCluster[] {
    const axis = this.longestAxis;
    const sorted = [...this.annotations].sort(
      (first, second) => first.position[axis] - second.position[axis],
    );
    const childSize = Math.ceil(sorted.length / CHILD_COUNT);
    return chunk(sorted, childSize).map((annotations) => new AnnotationCluster(annotations));
  }
}
