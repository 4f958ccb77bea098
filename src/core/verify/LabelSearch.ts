import FlatQueue from 'flatqueue';

import type { Annotation } from '../annotations/Annotation';
import { Frustum } from '../geometry/Frustum';
import type { PinholeCamera, Point3 } from '../geometry/projection';
import { AnnotationCluster } from './AnnotationCluster';

const MAX_LABEL_COUNT = 30;

type QueueItem = AnnotationCluster | Annotation;

/** A best-first search for the 30 nearest annotations in view. */
export class LabelSearch {
  /** Nearest first. */
  readonly annotations: Annotation[] = [];

  /** What is in view, by distance. No annotation is nearer than the cluster that contains it. */
  private readonly queue = new FlatQueue<QueueItem>();
  private readonly frustum: Frustum;
  private totalTestCount = 0;

  /** The world frame of `camera` is the map frame: pass `mapFromCamera` to `createViewCamera`. */
  constructor(rootCluster: AnnotationCluster, camera: PinholeCamera) {
    this.frustum = new Frustum(camera);
    this.queue.push(rootCluster, 0);
  }

  get isComplete(): boolean {
    return this.annotations.length === MAX_LABEL_COUNT || this.queue.length === 0;
  }

  /** Continues until the search is complete or has made about `testCount` more visibility tests. */
  advance(testCount: number): void {
    const endTestCount = this.totalTestCount + testCount;
    while (this.totalTestCount < endTestCount && this.annotations.length < MAX_LABEL_COUNT) {
      const nearest = this.queue.pop();
      if (!nearest) return;
      if (nearest instanceof AnnotationCluster) this.expandCluster(nearest);
      else this.annotations.push(nearest);
    }
  }

  private expandCluster(cluster: AnnotationCluster): void {
    if (cluster.isLeaf) {
      for (const item of cluster.annotations) this.enqueueIfInView(item, item.position, 0);
    } else {
      for (const item of cluster.listChildren()) {
        this.enqueueIfInView(item, item.center, item.radiusM);
      }
    }
  }

  private enqueueIfInView(item: QueueItem, center: Point3, radiusM: number): void {
    this.totalTestCount++;
    const distanceM = this.frustum.measureDistanceM(center, radiusM);
    if (distanceM !== null) this.queue.push(item, distanceM);
  }
}
