import type { Annotation } from '../annotations/Annotation';
import type { PinholeCamera } from '../geometry/projection';
import { LABEL_SELECTION_INTERVAL_MS, selectLabelledAnnotations } from './annotationLabels';

/** Spreads 5,000 annotations over 13 frames. One search of all would exceed a frame's 1 ms. */
const BATCH_SIZE = 400;

/** Selects the labeled annotations twice a second, and searches one batch in each frame. */
export class LabelSelector {
  private selection: Annotation[] = [];
  private candidates: Annotation[] = [];
  private nextIndex = 0;
  private nextSearchUs = 0;

  constructor(readonly annotations: readonly Annotation[]) {}

  /** Call for every frame. Returns the result of the last complete search. */
  updateSelection(camera: PinholeCamera, timestampUs: number): Annotation[] {
    if (this.nextIndex === 0) {
      if (timestampUs < this.nextSearchUs) return this.selection;
      this.nextSearchUs = timestampUs + LABEL_SELECTION_INTERVAL_MS * 1000;
      this.candidates = [];
    }
    const batch = this.annotations.slice(this.nextIndex, this.nextIndex + BATCH_SIZE);
    this.candidates = selectLabelledAnnotations(this.candidates.concat(batch), camera);
    this.nextIndex += BATCH_SIZE;
    if (this.nextIndex >= this.annotations.length) {
      this.selection = this.candidates;
      this.nextIndex = 0;
    }
    return this.selection;
  }
}
