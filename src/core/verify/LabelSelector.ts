import type { Annotation } from '../annotations/Annotation';
import { transformPoint } from '../geometry/pose';
import type { PinholeCamera } from '../geometry/projection';
import {
  createClusters,
  listVisibleClusters,
  type AnnotationCluster,
  type VisibleCluster,
} from './annotationClusters';
import {
  LABEL_SELECTION_INTERVAL_MS,
  MAX_LABEL_COUNT,
  selectLabeledAnnotations,
} from './annotationLabels';

const CLUSTERS_PER_FRAME = 2;

/**
 * Selects the labeled annotations twice a second. A search visits the clusters in view from near to
 * far, a few in each frame, because one pass over 5,000 annotations would exceed a frame's 1 ms.
 */
export class LabelSelector {
  private readonly clusters: AnnotationCluster[];
  private selection: Annotation[] = [];
  private candidates: Annotation[] = [];
  /** Empty between searches. */
  private pendingClusters: VisibleCluster[] = [];
  private nextSearchUs = 0;

  constructor(readonly annotations: readonly Annotation[]) {
    this.clusters = createClusters(annotations);
  }

  /** Call for every frame. Returns the result of the last complete search. */
  updateSelection(camera: PinholeCamera, timestampUs: number): Annotation[] {
    if (this.pendingClusters.length === 0) {
      if (timestampUs < this.nextSearchUs) return this.selection;
      this.nextSearchUs = timestampUs + LABEL_SELECTION_INTERVAL_MS * 1000;
      this.candidates = [];
      this.pendingClusters = listVisibleClusters(this.clusters, camera);
    }
    const batch = this.pendingClusters.splice(0, CLUSTERS_PER_FRAME);
    const annotations = this.candidates.concat(...batch.map((cluster) => cluster.annotations));
    this.candidates = selectLabeledAnnotations(annotations, camera);
    this.discardDistantClusters(camera);
    if (this.pendingClusters.length === 0) this.selection = this.candidates;
    return this.selection;
  }

  /** The next frame starts a search, whatever its timestamp is. */
  clearSelection(): void {
    this.selection = [];
    this.pendingClusters = [];
    this.nextSearchUs = 0;
  }

  /** A cluster beyond the farthest of a full list of candidates cannot change that list. */
  private discardDistantClusters(camera: PinholeCamera): void {
    if (this.candidates.length < MAX_LABEL_COUNT) return;
    const { x, y, z } = this.candidates[MAX_LABEL_COUNT - 1].position;
    const maxDistanceM = Math.hypot(...transformPoint(camera.cameraFromWorld, [x, y, z]));
    this.pendingClusters = this.pendingClusters.filter(
      (cluster) => cluster.minDistanceM < maxDistanceM,
    );
  }
}
