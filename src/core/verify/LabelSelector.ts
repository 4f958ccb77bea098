import type { Annotation } from '../annotations/Annotation';
import type { PinholeCamera } from '../geometry/projection';
import { AnnotationCluster } from './AnnotationCluster';
import { LabelSearch } from './LabelSearch';

const SEARCH_INTERVAL_US = 500_000;
/** These take about 0.1 ms of a frame's 1 ms. A search of a large map needs 100 to 400 tests. */
const FRUSTUM_TESTS_PER_FRAME = 24;

/** Selects the labeled annotations twice a second, and spreads each search over several frames. */
export class LabelSelector {
  private readonly rootCluster: AnnotationCluster;
  private selection: Annotation[] = [];
  /** Null between searches. */
  private search: LabelSearch | null = null;
  private nextSearchUs = 0;

  constructor(readonly annotations: readonly Annotation[]) {
    this.rootCluster = new AnnotationCluster(annotations);
  }

  /** Call for every frame. Returns the result of the last complete search. */
  updateSelection(camera: PinholeCamera, timestampUs: number): Annotation[] {
    if (!this.search) {
      if (timestampUs < this.nextSearchUs) return this.selection;
      this.nextSearchUs = timestampUs + SEARCH_INTERVAL_US;
      this.search = new LabelSearch(this.rootCluster, camera);
    }
    this.search.advance(FRUSTUM_TESTS_PER_FRAME);
    if (this.search.isComplete) {
      this.selection = this.search.annotations;
      this.search = null;
    }
    return this.selection;
  }

  /** The next frame starts a search, whatever its timestamp is. */
  clearSelection(): void {
    this.selection = [];
    this.search = null;
    this.nextSearchUs = 0;
  }
}
