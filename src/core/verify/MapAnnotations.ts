import { Mutex } from 'async-mutex';

import type { StoredAnnotation } from '../annotations/Annotation';
import {
  addAnnotation,
  deleteAnnotation,
  listAnnotations,
  refreshAnnotations,
} from '../annotations/annotationStorage';
import { convertToMapFrame } from '../annotations/mapFrame';
import type { Pose } from '../geometry/pose';
import type { GeodeticPosition } from '../localization/LocalizationService';
import type { MapTarget } from '../profiles/Profile';
import type { Toolkit } from '../Toolkit';
import type { NoticeSlot } from './NoticeSlot';

/** The annotations of the map under test, in its frame. Every change replaces the `items` array. */
export class MapAnnotations {
  items: StoredAnnotation[] = [];
  fetchError: Error | null = null;

  private mapOrigin: GeodeticPosition | null;
  private hiddenCount = 0;
  private readonly loadMutex = new Mutex();

  constructor(
    private readonly toolkit: Toolkit,
    private readonly target: MapTarget,
    private readonly notices: NoticeSlot,
    private readonly onChange: (items: StoredAnnotation[]) => void,
  ) {
    this.mapOrigin = target.map.origin;
  }

  /** Reads the stored annotations, which include those of the last download. */
  load(): Promise<void> {
    return this.loadMutex.runExclusive(async () => {
      const storedAnnotations = await listAnnotations(this.toolkit, this.target.map.id);
      this.items = await convertToMapFrame(storedAnnotations, this.mapOrigin);
      if (this.mapOrigin) this.setHiddenCount(storedAnnotations.length - this.items.length);
      this.onChange(this.items);
    });
  }

  /** Only its first fix shows that a map is georeferenced. Later calls have no effect. */
  setMapOrigin(mapOrigin: GeodeticPosition | null): void {
    if (!mapOrigin || this.mapOrigin) return;
    this.mapOrigin = mapOrigin;
    this.items = [];
    this.load().catch((error: Error) => {
      this.fetchError = error;
    });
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

  private setHiddenCount(count: number): void {
    if (count > this.hiddenCount) this.notices.setNotice({ type: 'annotations_hidden', count });
    this.hiddenCount = count;
  }
}
