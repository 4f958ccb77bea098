import type { Annotation } from '../annotations/Annotation';
import type { PinholeCamera } from '../geometry/projection';

/** `x` and `y` are the annotation's position, measured from the top left corner of the view. */
export interface PositionedLabel {
  id: string;
  text: string;
  x: number;
  y: number;
}

/** Positions the result of a `LabelSearch`, in drawing order: the nearest is last. */
export function projectLabels(
  annotations: readonly Annotation[],
  camera: PinholeCamera,
): PositionedLabel[] {
  const labels: PositionedLabel[] = [];
  for (const { id, label, position } of annotations) {
    const point = camera.projectPoint(position);
    if (point) labels.push({ id, text: label, x: point.x, y: point.y });
  }
  return labels.reverse();
}
