import { chunk, extent } from 'simple-statistics';

import type { Annotation } from '../annotations/Annotation';
import type { Box } from '../geometry/box';

const AXES = ['x', 'y', 'z'] as const;
const CHILD_COUNT = 4;
const MAX_LEAF_SIZE = 8;

/** A node of a bounding volume hierarchy: annotations, and the box that contains them. */
export class AnnotationCluster {
  readonly box: Box;
  readonly isLeaf: boolean;

  private children: AnnotationCluster[] | null = null;

  constructor(readonly annotations: readonly Annotation[]) {
    this.box = computeBoundingBox(annotations);
    this.isLeaf = annotations.length <= MAX_LEAF_SIZE;
  }

  /** Splits the cluster on the first call, because splitting every level would block the thread. */
  listChildren(): AnnotationCluster[] {
    return (this.children ??= this.splitLongestSide());
  }

  private splitLongestSide(): AnnotationCluster[] {
    const sideLengthsM = AXES.map((axis) => this.box.max[axis] - this.box.min[axis]);
    const longestAxis = AXES[sideLengthsM.indexOf(Math.max(...sideLengthsM))];
    const sorted = [...this.annotations].sort(
      (first, second) => first.position[longestAxis] - second.position[longestAxis],
    );
    const childSize = Math.ceil(sorted.length / CHILD_COUNT);
    return chunk(sorted, childSize).map((annotations) => new AnnotationCluster(annotations));
  }
}

function computeBoundingBox(annotations: readonly Annotation[]): Box {
  const box = { min: { x: 0, y: 0, z: 0 }, max: { x: 0, y: 0, z: 0 } };
  if (annotations.length === 0) return box;
  for (const axis of AXES) {
    [box.min[axis], box.max[axis]] = extent(annotations.map(({ position }) => position[axis]));
  }
  return box;
}
