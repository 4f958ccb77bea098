import type { StoredAnnotation } from '../annotations/Annotation';
import {
  addAnnotation,
  deleteAnnotation,
  listAnnotations,
  refreshAnnotations,
} from '../annotations/annotationStorage';
import type { Pose } from '../geometry/pose';
import type { MapTarget } from '../profiles/Profile';
import type { Toolkit } from '../Toolkit';

/** The annotations of the map under test, in memory. Every change replaces the `items` array. */
export class MapAnnotations {
  items: StoredAnnotation[] = [];
  fetchError: Error | null = null;

  constructor(
    private readonly toolkit: Toolkit,
    private readonly target: MapTarget,
    private readonly onChange: (items: StoredAnnotation[]) => void,
  ) {}

  /** Reads the stored annotations, which include those of the last download. */
  async load(): Promise<void> {
    this.items = await listAnnotations(this.toolkit, this.target.map.id);
    this.onChange(this.items);
  }

  /** Never rejects: a failure becomes `fetchError`, and the stored annotations stay. */
  async refresh(): Promise<void> {
    this.fetchError = null;
    try {
      await refreshAnnotations(this.toolkit, this.target);
      await this.load();
    } catch (error) {
      this.fetchError = error as Error;
    }
  }

  async add(label: string, mapFromAnnotation: Pose): Promise<void> {
    await addAnnotation(this.toolkit, this.target.map.id, label, mapFromAnnotation);
    await this.load();
  }

  async delete(annotationId: string): Promise<void> {
    await deleteAnnotation(this.toolkit, this.target.map.id, annotationId);
    await this.load();
  }
}
