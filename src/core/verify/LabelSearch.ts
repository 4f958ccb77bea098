import FlatQueue from 'flatqueue';

import type { Annotation } from '../annotations/Annotation';
import { computeDistanceToBoxM, type Box } from '../geometry/box';
import { Frustum } from '../geometry/Frustum';
import type { PinholeCamera } from '../geometry/projection';
import { AnnotationCluster } from './AnnotationCluster';

const MAX_LABEL_COUNT = 30;

type QueueItem = AnnotationCluster | Annotation;

/** A best-first search for the 30 nearest annotations in view, which can run in steps. */
export class LabelSearch {
  /** Nearest first. */
  readonly annotations: Annotation[] = [];

  /** Clusters and annotations in the frustum, by distance. A cluster precedes its annotations. */
  private readonly queue = new FlatQueue<QueueItem>();
  private readonly frustum: Frustum;
  private frustumTestCount = 0;

  /** The world frame of `camera` is the map frame: pass `mapFromCamera` to `createViewCamera`. */
  constructor(
    rootCluster: AnnotationCluster,
    private readonly camera: PinholeCamera,
  ) {
    this.frustum = new Frustum(camera);
    this.queue.push(rootCluster, 0);
  }

  get isComplete(): boolean {
    return this.annotations.length === MAX_LABEL_COUNT || this.queue.length === 0;
  }

  /** Runs one step, which expands no further cluster after `maxTestCount` frustum tests. */
  advance(maxTestCount: number): void {
    this.frustumTestCount = 0;
    while (this.frustumTestCount < maxTestCount && this.annotations.length < MAX_LABEL_COUNT) {
      const nearest = this.queue.pop();
      if (!nearest) return;
      if (nearest instanceof AnnotationCluster) this.expandCluster(nearest);
      else this.annotations.push(nearest);
    }
  }

  private expandCluster(cluster: AnnotationCluster): void {
    if (cluster.isLeaf) {
      for (const annotation of cluster.annotations) {
        this.enqueueIfInView(annotation, { min: annotation.position, max: annotation.position });
      }
    } else {
      for (const child of cluster.listChildren()) this.enqueueIfInView(child, child.box);
    }
  }

  private enqueueIfInView(item: QueueItem, box: Box): void {
    this.frustumTestCount++;
    if (!this.frustum.intersectsBox(box)) return;
    this.queue.push(item, computeDistanceToBoxM(this.camera.worldFromCamera, box));
  }
}

/** Runs a whole search at once. */
export function selectLabeledAnnotations(
  rootCluster: AnnotationCluster,
  camera: PinholeCamera,
): Annotation[] {
  const search = new LabelSearch(rootCluster, camera);
  search.advance(Infinity);
  return search.annotations;
}
