/** A labelled pose in the map frame. */
export interface Annotation {
  id: string;
  label: string;
  position: { x: number; y: number; z: number };
  rotation: { x: number; y: number; z: number; w: number };
}
